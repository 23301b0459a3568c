import { StyleSheet, View } from 'react-native';
import { formatPitchCount } from '../../domain/format';
import type { Split } from '../../domain/statistics/figures';
import { SPACE } from '../../styles/theme';
import { AppText, Bar, Fill, Row } from '../common';

interface SplitBarsProps {
    title: string;
    splits: readonly Split[];
    testID: string;
}

export function SplitBars({ title, splits, testID }: SplitBarsProps) {
    if (splits.length === 0) return null;
    return (
        <View style={styles.list}>
            <AppText variant="label" role="heading">
                {title}
            </AppText>
            {splits.map(({ label, pitchCount, strikeRate, strikePercent }) => (
                <Row key={label} accessible testID={testID}>
                    <AppText variant="smallLabel" fitsBox style={styles.label}>
                        {label}
                    </AppText>
                    <AppText variant="caption" isMuted fitsBox style={styles.count}>
                        {formatPitchCount(pitchCount)}
                    </AppText>
                    <Fill>
                        <Bar fraction={strikeRate} />
                    </Fill>
                    <AppText variant="smallLabel" fitsBox style={styles.percent}>
                        {strikePercent}
                    </AppText>
                </Row>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: SPACE.sm },
    label: { width: 70 },
    count: { width: 72 },
    percent: { width: 50, textAlign: 'right' },
});
