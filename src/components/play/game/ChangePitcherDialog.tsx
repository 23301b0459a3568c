import { useState } from 'react';
import { View } from 'react-native';
import { describeRulesSource } from '../../../domain/armCare/rules';
import type { Session } from '../../../domain/session';
import { useSessionLimitConfirmation } from '../../../hooks/useSessionLimitConfirmation';
import { useAppDispatch, useAppSelector, useInitialSelector } from '../../../state/hooks';
import { selectPitchers } from '../../../state/pitchers/pitcherSelectors';
import { selectIsDiscardedOnEnd } from '../../../state/sessions/sessionSelectors';
import { changePitcher } from '../../../state/sessions/sessionThunks';
import { selectAvailability } from '../../../state/workload/workloadSelectors';
import { AvailabilityChip } from '../../armCare';
import { AppDialog, AppText, ErrorText, OptionRow } from '../../common';

interface ChangePitcherDialogProps {
    session: Session;
    onClose: () => void;
}

export function ChangePitcherDialog({ session, onClose }: ChangePitcherDialogProps) {
    const dispatch = useAppDispatch();
    const confirmSessionLimit = useSessionLimitConfirmation();
    const isDiscarded = useAppSelector(selectIsDiscardedOnEnd);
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
            {isResting && <ErrorText text={`${choice.pitcher.name} should be resting. ${describeRulesSource(choice.pitcher)}`} />}
            <AppText variant="caption" isMuted>
                {isDiscarded
                    ? 'This session has no pitches, so it will be discarded.'
                    : 'This session ends, and the game goes on with the reliever.'}
            </AppText>
        </AppDialog>
    );
}
