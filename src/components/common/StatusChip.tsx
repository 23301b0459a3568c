import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useColors } from '../../styles/theme';
import { AppText } from './AppText';

export type ChipTone = 'success' | 'warning' | 'danger' | 'neutral';

interface StatusChipProps {
    text: string;
    tone: ChipTone;
    testID?: string;
}

export function StatusChip({ text, tone, testID }: StatusChipProps) {
    const colors = useColors();
    const [backgroundColor, color] =
        tone === 'neutral' ? [colors.strongTint, colors.text] : [colors[`${tone}Tint`], colors[`${tone}Text`]];
    return (
        <View style={[styles.chip, { backgroundColor }]}>
            <AppText variant="smallLabel" color={color} testID={testID}>
                {text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    chip: {
        maxWidth: '100%',
        alignSelf: 'flex-start',
        paddingHorizontal: SPACE.sm,
        paddingVertical: 2,
        borderRadius: RADIUS.panel,
    },
});
