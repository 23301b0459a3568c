import { StyleSheet, View } from 'react-native';
import type { LiveWorkload } from '../../../domain/armCare/liveWorkload';
import { useAppSelector } from '../../../state/hooks';
import { selectLiveWorkload } from '../../../state/workload/workloadSelectors';
import { SCOREBOARD, SPACE } from '../../../styles/theme';
import { AppText, Row } from '../../common';

const STATUS_COLORS: Record<LiveWorkload['status'], string> = {
    normal: SCOREBOARD.chalk,
    nearLimit: SCOREBOARD.amber,
    atLimit: SCOREBOARD.red,
};

export function WorkloadLine() {
    const workload = useAppSelector(selectLiveWorkload);
    if (!workload) return null;

    const color = STATUS_COLORS[workload.status];
    return (
        <View accessible style={styles.line}>
            <Row>
                <AppText variant="smallLabel" color={color} fitsBox maxFontSizeMultiplier={1.1} testID="workload-total">
                    {workload.total}
                </AppText>
                <AppText
                    variant="caption"
                    color={workload.mustRest ? SCOREBOARD.red : color}
                    fitsBox
                    maxFontSizeMultiplier={1.1}
                    style={styles.advice}
                    testID="workload-advice"
                >
                    {workload.advice}
                </AppText>
            </Row>
            <AppText variant="tiny" color={SCOREBOARD.dimChalk} fitsBox maxFontSizeMultiplier={1} style={styles.source}>
                {`${workload.source} · League rules may differ`}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { height: 32, paddingHorizontal: SPACE.md },
    advice: { flex: 1, textAlign: 'right' },
    source: { marginTop: -2 },
});
