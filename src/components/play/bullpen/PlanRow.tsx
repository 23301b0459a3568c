import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../domain/format';
import { useServices } from '../../../hooks/useServices';
import { runBestEffort } from '../../../services/bestEffort';
import { selectPlanCall, selectPlanProgress } from '../../../state/charting/chartingSelectors';
import { movePlanStep } from '../../../state/events/eventThunks';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { createThemedStyles, RADIUS, SIZE, SPACE } from '../../../styles/theme';
import { AppText, Row } from '../../common';
import { PanelButton } from '../PanelButton';

export function PlanRow() {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    return (
        <Row style={styles.row}>
            <NextCall />
            <PanelButton
                text="Repeat"
                aria-label="Repeat step"
                icon="repeat"
                isCompact
                onPress={() => dispatch(movePlanStep('repeatStep'))}
                testID="repeat-step"
            />
            <PanelButton
                text="Skip"
                aria-label="Skip step"
                icon="skip-next"
                isCompact
                onPress={() => dispatch(movePlanStep('skipStep'))}
                testID="skip-step"
            />
        </Row>
    );
}

function NextCall() {
    const styles = useStyles();
    const { voice } = useServices();
    const isFocused = useIsFocused();
    const isSpeechOn = useAppSelector((state) => state.settings.isSpeechOn);
    const progress = useAppSelector(selectPlanProgress);
    const call = useAppSelector(selectPlanCall) ?? 'Plan complete';
    const position = progress?.step
        ? joinDetails(
              `Pitch ${progress.thrownCount + 1} of ${progress.step.pitchCount}`,
              `step ${progress.stepIndex + 1} of ${progress.stepCount}`
          )
        : 'Chart freely, or end the session';

    // `position` is a dependency so that the same call is spoken again for each pitch of a step.
    useEffect(() => {
        if (isSpeechOn && isFocused) runBestEffort(() => voice.speak(call));
    }, [call, position, isSpeechOn, isFocused, voice]);

    return (
        <View accessible style={styles.card}>
            <AppText variant="smallLabel" fitsBox maxFontSizeMultiplier={1.1} style={styles.call} testID="plan-call">
                {call}
            </AppText>
            <AppText variant="caption" isMuted fitsBox maxFontSizeMultiplier={1.1} testID="plan-position">
                {position}
            </AppText>
        </View>
    );
}

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        row: { gap: 6 },
        card: {
            flex: 1,
            height: SIZE.touchTarget,
            justifyContent: 'center',
            paddingHorizontal: SPACE.sm,
            borderRadius: RADIUS.panel,
            borderWidth: 2,
            borderColor: colors.primary,
            backgroundColor: colors.surface,
        },
        call: { fontSize: 14 },
    })
);
