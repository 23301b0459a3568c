import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { selectPlanProgress } from '../../../state/charting/chartingSelectors';
import { targetModeSet } from '../../../state/charting/chartingSlice';
import { setTarget } from '../../../state/charting/chartingThunks';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { RADIUS, SCOREBOARD, SIZE, SPACE } from '../../../styles/theme';
import { AppText, Row } from '../../common';
import { PanelButton } from '../PanelButton';

const TARGET_PROMPT = 'Tap a cell for the target.\nNo pitch is recorded.';

export function TargetButton() {
    const dispatch = useAppDispatch();
    const isSetByPlan = useAppSelector((state) => selectPlanProgress(state)?.step !== undefined);
    return (
        <PanelButton
            text="Target"
            icon="bullseye"
            disabled={isSetByPlan}
            onPress={() => dispatch(targetModeSet(true))}
            testID="set-target"
        />
    );
}

export function TargetModeRow() {
    useAnnouncement(TARGET_PROMPT);
    const dispatch = useAppDispatch();
    return (
        <Row>
            <View style={styles.prompt}>
                <AppText variant="smallLabel" role="alert" color={SCOREBOARD.navy} fitsBox numberOfLines={2} isCentered>
                    {TARGET_PROMPT}
                </AppText>
            </View>
            <PanelButton
                text="Clear"
                aria-label="Clear the target"
                onPress={() => dispatch(setTarget(null))}
                testID="clear-target"
            />
            <PanelButton text="Cancel" onPress={() => dispatch(targetModeSet(false))} testID="cancel-target" />
        </Row>
    );
}

const styles = StyleSheet.create({
    prompt: {
        flex: 3,
        height: SIZE.touchTarget,
        justifyContent: 'center',
        paddingHorizontal: SPACE.xs,
        borderRadius: RADIUS.panel,
        backgroundColor: SCOREBOARD.amber,
    },
});
