import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCOREBOARD } from '../../styles/theme';
import { AppText } from './AppText';

interface ScoreboardFigureProps {
    label: string;
    value: string | number;
    /** A percentage is amber and gets a wider column. */
    isPercent?: boolean;
    testID: string;
}

export const ScoreboardFigure = memo(function ScoreboardFigure({ label, value, isPercent, testID }: ScoreboardFigureProps) {
    const valueColor = isPercent ? SCOREBOARD.amber : SCOREBOARD.chalk;
    return (
        <View accessible style={isPercent ? styles.wideColumn : styles.column}>
            <AppText variant="display" color={valueColor} fitsBox maxFontSizeMultiplier={1} isCentered testID={testID}>
                {value}
            </AppText>
            <AppText variant="caption" color={SCOREBOARD.dimChalk} fitsBox isCentered style={styles.label}>
                {label}
            </AppText>
        </View>
    );
});

const styles = StyleSheet.create({
    column: { flex: 1 },
    wideColumn: { flex: 1.5 },
    label: { marginTop: -4 },
});
