import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';
import { createNewSessionFormSchema } from '../../domain/forms';
import type { Pitcher } from '../../domain/pitcher';
import { SESSION_KIND_NAMES, SESSION_KINDS } from '../../domain/session';
import { useForm } from '../../hooks/useForm';
import { useStartSession } from '../../hooks/useStartSession';
import { useToday } from '../../hooks/useToday';
import { returnToTab } from '../../navigation';
import { useAppSelector } from '../../state/hooks';
import { selectPitcher } from '../../state/pitchers/pitcherSelectors';
import { AppText, ChoiceGroup, DateField, FormScreen, NotFoundScreen, SwitchRow } from '../common';
import { CommentField } from './CommentField';
import { PlanField } from './PlanField';

const KIND_CHOICES = SESSION_KINDS.map((kind) => ({ value: kind, text: SESSION_KIND_NAMES[kind], testID: `kind-${kind}` }));

const SWITCHES = {
    tracksCount: {
        icon: 'scoreboard-outline',
        title: 'Track the count',
        description: 'Balls, strikes, batters and innings',
        testID: 'track-count',
    },
    usesTargets: { icon: 'bullseye', title: 'Use targets', description: 'Mark where each pitch should go', testID: 'use-targets' },
    recordsSpeed: {
        icon: 'speedometer',
        title: 'Record speed',
        description: 'Enter readings from a radar gun',
        testID: 'record-speed',
    },
    followsPlan: {
        icon: 'clipboard-list-outline',
        title: 'Follow a plan',
        description: 'Type and target advance by themselves',
        testID: 'follow-plan',
    },
} as const;

const showPlayBall = () => returnToTab('play');

export function NewSessionScreen() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const pitcher = useAppSelector((state) => selectPitcher(state, id));
    return pitcher ? <NewSessionForm pitcher={pitcher} /> : <NotFoundScreen />;
}

function NewSessionForm({ pitcher }: { pitcher: Pitcher }) {
    const startSession = useStartSession();
    const today = useToday();
    const plans = useAppSelector((state) => state.plans);
    const { tracksCount, usesTargets, recordsSpeed } = useAppSelector((state) => state.settings);
    const schema = useMemo(() => createNewSessionFormSchema(pitcher, plans), [pitcher, plans]);
    const form = useForm(schema, {
        kind: 'game',
        comment: null,
        date: today,
        tracksCount,
        usesTargets,
        recordsSpeed,
        followsPlan: false,
        planId: plans[0]?.id ?? null,
    });
    const { values, errors, setValue } = form;
    const isBullpen = values.kind === 'bullpen';
    const renderSwitch = (field: keyof typeof SWITCHES) => (
        <SwitchRow {...SWITCHES[field]} value={values[field]} onChange={(isOn) => setValue(field, isOn)} />
    );

    return (
        <FormScreen title="New session" form={form} onSave={(setup) => startSession(pitcher.id, setup)} onComplete={showPlayBall}>
            <AppText variant="title">{pitcher.name}</AppText>
            <ChoiceGroup
                label="Kind"
                choices={KIND_CHOICES}
                value={values.kind}
                onChange={(kind) => setValue('kind', kind)}
                hidesLabel
                fillsRow
            />
            <DateField value={values.date} onChange={(date) => setValue('date', date)} />
            <CommentField value={values.comment} error={errors.comment} onChange={(comment) => setValue('comment', comment)} />
            <View>
                {renderSwitch(isBullpen ? 'usesTargets' : 'tracksCount')}
                {renderSwitch('recordsSpeed')}
                {isBullpen && renderSwitch('followsPlan')}
            </View>
            {isBullpen && values.followsPlan && (
                <PlanField
                    pitcher={pitcher}
                    plans={plans}
                    value={values.planId}
                    error={errors.planId}
                    onChange={(planId) => setValue('planId', planId)}
                />
            )}
        </FormScreen>
    );
}
