import { StyleSheet } from 'react-native';
import { useSinglePress } from '../../hooks/useSinglePress';
import { RADIUS, SCOREBOARD, SIZE, SPACE } from '../../styles/theme';
import { AppText, Touchable } from '../common';

interface ScoreboardButtonProps {
    text: string;
    onPress: () => unknown;
    testID: string;
}

export function ScoreboardButton({ text, onPress, testID }: ScoreboardButtonProps) {
    const handlePress = useSinglePress(onPress);
    return (
        <Touchable onPress={handlePress} style={styles.button} testID={testID}>
            <AppText variant="smallLabel" color={SCOREBOARD.chalk} fitsBox numberOfLines={2} isCentered>
                {text}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: 64,
        height: SIZE.touchTarget,
        justifyContent: 'center',
        paddingHorizontal: SPACE.xs,
        borderRadius: RADIUS.panel,
        backgroundColor: SCOREBOARD.panel,
    },
});
