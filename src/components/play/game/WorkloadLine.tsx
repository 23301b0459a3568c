import { StyleSheet, View } from 'react-native';
import type { LiveWorkload } from '../../../domain/armCare/liveWorkload';
import { formatMonthDay, type IsoDate } from '../../../domain/calendar';
import { useToday } from '../../../hooks/useToday';
import { useAppSelector } from '../../../state/hooks';
import { selectLiveWorkload } from '../../../state/workload/workloadSelectors';
import { SCOREBOARD, SPACE } from '../../../styles/theme';
import { AppText, Row } from '../../common';

const STATUS_COLORS: Record<LiveWorkload['status'], { fill: string; text: string }> = {
    normal: { fill: SCOREBOARD.navy, text: SCOREBOARD.chalk },
    nearLimit: { fill: SCOREBOARD.amber, text: SCOREBOARD.navy },
    atLimit: { fill: SCOREBOARD.red, text: SCOREBOARD.chalk },
};

interface WorkloadLineProps {
    date: IsoDate;
}

export function WorkloadLine({ date }: WorkloadLineProps) {
    const today = useToday();
    const workload = useAppSelector(selectLiveWorkload);
    if (!workload) return null;

    const { fill, text: color } = STATUS_COLORS[workload.mustRest ? 'atLimit' : workload.status];
    const dayName = date === today ? 'today' : `on ${formatMonthDay(date)}`;
    return (
        <View accessible style={[styles.line, { backgroundColor: fill }]}>
            <Row>
                <AppText variant="smallLabel" color={color} fitsBox maxFontSizeMultiplier={1.1} testID="workload-total">
                    {`${workload.total} ${workload.scope === 'game' ? 'this game' : dayName}`}
                </AppText>
                <AppText
                    variant="caption"
                    color={color}
                    fitsBox
                    maxFontSizeMultiplier={1.1}
                    style={styles.advice}
                    testID="workload-advice"
                >
                    {workload.advice}
                </AppText>
            </Row>
            <AppText variant="tiny" color={color} fitsBox maxFontSizeMultiplier={1} style={styles.source}>
                {workload.source}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { height: 36, marginTop: 2, justifyContent: 'center', paddingHorizontal: SPACE.md },
    advice: { flex: 1, textAlign: 'right' },
    source: { marginTop: -2 },
});
