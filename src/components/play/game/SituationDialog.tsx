import { useState } from 'react';
import { View } from 'react-native';
import type { EventDetails } from '../../../domain/sessionEvent';
import { BALLS_PER_WALK, STRIKES_PER_STRIKEOUT } from '../../../domain/situation';
import { selectSituation } from '../../../state/charting/chartingSelectors';
import { recordEvent } from '../../../state/events/eventThunks';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { ActionRow, AppDialog, ChoiceGroup, Stepper } from '../../common';

const MAX_INNING = 30;

const createChoices = (name: string, length: number) =>
    Array.from({ length }, (_, value) => ({ value, text: String(value), testID: `set-${name}-${value}` }));
const BALL_CHOICES = createChoices('balls', BALLS_PER_WALK);
const STRIKE_CHOICES = createChoices('strikes', STRIKES_PER_STRIKEOUT);

interface SituationDialogProps {
    onClose: () => void;
}

export function SituationDialog({ onClose }: SituationDialogProps) {
    const dispatch = useAppDispatch();
    const situation = useAppSelector(selectSituation);
    const [balls, setBalls] = useState(situation.balls);
    const [strikes, setStrikes] = useState(situation.strikes);
    const [inning, setInning] = useState(situation.inning);
    const hasNewCount = balls !== situation.balls || strikes !== situation.strikes;
    const hasNewInning = inning !== situation.inning;

    async function recordAndClose(details: EventDetails) {
        if (await dispatch(recordEvent(details))) onClose();
    }

    const saveSituation = () =>
        recordAndClose({
            kind: 'setSituation',
            count: hasNewCount ? { balls, strikes } : null,
            inning: hasNewInning ? inning : null,
        });

    return (
        <AppDialog
            title="Batter and count"
            onCancel={onClose}
            confirm={{ text: 'Set', isDisabled: !hasNewCount && !hasNewInning, onPress: saveSituation }}
        >
            <View>
                <ActionRow
                    icon="account-arrow-right-outline"
                    title="Next batter"
                    description="This one is done, without a pitch"
                    onPress={() => recordAndClose({ kind: 'nextBatter' })}
                    testID="next-batter"
                />
                <ActionRow
                    icon="walk"
                    title="Intentional walk"
                    onPress={() => recordAndClose({ kind: 'intentionalWalk' })}
                    testID="intentional-walk"
                />
            </View>
            <ChoiceGroup label="Balls" choices={BALL_CHOICES} value={balls} onChange={setBalls} fillsRow />
            <ChoiceGroup label="Strikes" choices={STRIKE_CHOICES} value={strikes} onChange={setStrikes} fillsRow />
            <Stepper label="Inning" value={inning} max={MAX_INNING} onChange={setInning} testID="inning" />
        </AppDialog>
    );
}
