import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DailyWorkload } from '../../domain/armCare/workload';
import { formatWeekdayDate, getDayOfMonth } from '../../domain/calendar';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useToday } from '../../hooks/useToday';
import { selectRecentWorkload } from '../../state/workload/workloadSelectors';
import { createThemedStyles, RADIUS, SPACE } from '../../styles/theme';
import { AppText, Row } from '../common';

const MAX_BAR_HEIGHT = 56;

interface WorkloadBarsProps {
    pitcherId: string;
}

export function WorkloadBars({ pitcherId }: WorkloadBarsProps) {
    const styles = useStyles();
    const today = useToday();
    const days = useFocusedSelector((state) => selectRecentWorkload(state, pitcherId, today));
    const maxPitchCount = Math.max(...days.map((day) => day.gamePitchCount + day.bullpenPitchCount));

    if (maxPitchCount === 0) return <AppText isMuted>No pitches in this time.</AppText>;
    return (
        <>
            <View style={styles.chart} testID="workload-bars">
                {days.map((day) => (
                    <DayBar key={day.date} {...day} pointsPerPitch={MAX_BAR_HEIGHT / maxPitchCount} />
                ))}
            </View>
            <Row wraps>
                <View style={[styles.swatch, styles.game]} />
                <AppText variant="caption">Game</AppText>
                <View style={[styles.swatch, styles.bullpen]} />
                <AppText variant="caption">Bullpen, not counted toward rest</AppText>
            </Row>
        </>
    );
}

const DayBar = memo(function DayBar({
    date,
    gamePitchCount,
    bullpenPitchCount,
    pointsPerPitch,
}: DailyWorkload & { pointsPerPitch: number }) {
    const styles = useStyles();
    const renderSegment = (pitchCount: number, kind: 'game' | 'bullpen') =>
        pitchCount > 0 && (
            <>
                <AppText variant="tiny" isCentered fitsBox style={styles.figure}>
                    {pitchCount}
                </AppText>
                <View style={[styles[kind], { height: Math.max(3, pitchCount * pointsPerPitch) }]} />
            </>
        );

    return (
        <View
            accessible
            role="img"
            aria-label={`${formatWeekdayDate(date)}: ${gamePitchCount} in games, ${bullpenPitchCount} in bullpens`}
            style={styles.day}
        >
            {renderSegment(bullpenPitchCount, 'bullpen')}
            {renderSegment(gamePitchCount, 'game')}
            <View style={styles.axis}>
                <AppText variant="tiny" isMuted isCentered fitsBox>
                    {getDayOfMonth(date)}
                </AppText>
            </View>
        </View>
    );
});

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
        day: { flex: 1 },
        figure: { marginHorizontal: -SPACE.xs, maxWidth: 40 },
        axis: { marginTop: 2, borderTopWidth: 1, borderColor: colors.outline },
        game: { borderRadius: RADIUS.bar, backgroundColor: colors.primary },
        bullpen: { borderRadius: RADIUS.bar, borderWidth: 1.5, borderColor: colors.primary },
        swatch: { width: 12, height: 12 },
    })
);
