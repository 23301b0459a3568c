import { useState } from 'react';
import { View } from 'react-native';
import { describeRulesSource } from '../../../domain/armCare/rules';
import type { Session } from '../../../domain/session';
import { useSessionLimitConfirmation } from '../../../hooks/useSessionLimitConfirmation';
import { selectLastPitch } from '../../../state/charting/chartingSelectors';
import { useAppDispatch, useAppSelector, useInitialSelector } from '../../../state/hooks';
import { selectPitchers } from '../../../state/pitchers/pitcherSelectors';
import { changePitcher } from '../../../state/sessions/sessionThunks';
import { selectAvailability } from '../../../state/workload/workloadSelectors';
import { useColors } from '../../../styles/theme';
import { AvailabilityChip } from '../../armCare';
import { AppDialog, AppText, OptionRow } from '../../common';

interface ChangePitcherDialogProps {
    session: Session;
    onClose: () => void;
}

export function ChangePitcherDialog({ session, onClose }: ChangePitcherDialogProps) {
    const colors = useColors();
    const dispatch = useAppDispatch();
    const confirmSessionLimit = useSessionLimitConfirmation();
    const hasPitches = useAppSelector((state) => selectLastPitch(state) !== undefined);
    const options = useInitialSelector((state) =>
        selectPitchers(state)
            .filter(({ id }) => id !== session.pitcherId)
            .map((pitcher) => ({ pitcher, availability: selectAvailability(state, pitcher.id, session.date) }))
    );
    const [choice, setChoice] = useState<(typeof options)[number]>();
    const isResting = choice?.availability?.status === 'resting';

    async function confirmChange() {
        onClose();
        if (choice && (await confirmSessionLimit(choice.pitcher.id))) await dispatch(changePitcher(choice.pitcher.id));
    }

    return (
        <AppDialog
            title="Change pitcher"
            onCancel={onClose}
            confirm={{ text: isResting ? 'Change anyway' : 'Change', isDisabled: !choice, onPress: confirmChange }}
        >
            <View role="radiogroup" aria-label="Reliever">
                {options.map((option) => (
                    <OptionRow
                        key={option.pitcher.id}
                        title={option.pitcher.name}
                        isSelected={option === choice}
                        onSelect={() => setChoice(option)}
                        testID="reliever-row"
                    >
                        <AvailabilityChip availability={option.availability} testID="reliever-availability" />
                    </OptionRow>
                ))}
            </View>
            {isResting && (
                <AppText variant="caption" role="alert" color={colors.dangerText}>
                    {`${choice.pitcher.name} should be resting. ${describeRulesSource(choice.pitcher)}`}
                </AppText>
            )}
            <AppText variant="caption" isMuted>
                {hasPitches
                    ? 'This session ends, and the game goes on with the reliever.'
                    : 'This session has no pitches, so it will be discarded.'}
            </AppText>
        </AppDialog>
    );
}
