import { useLocalSearchParams } from 'expo-router';
import { toIsoDate } from '../../domain/calendar';
import { newSessionFormSchema } from '../../domain/fields';
import { SESSION_KIND_NAMES, SESSION_KINDS } from '../../domain/session';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { useStartSession } from '../../hooks/useStartSession';
import { returnToTab } from '../../navigation';
import { useAppSelector } from '../../state/hooks';
import { selectPitcher } from '../../state/pitchers/pitcherSelectors';
import { AppText, ChoiceGroup, DateField, FormScreen, NotFoundScreen, SwitchRow } from '../common';
import { CommentField } from './CommentField';

const KIND_CHOICES = SESSION_KINDS.map((kind) => ({ value: kind, text: SESSION_KIND_NAMES[kind], testID: `kind-${kind}` }));

const showPlayBall = () => returnToTab('play');

export function NewSessionScreen() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const pitcher = useAppSelector((state) => selectPitcher(state, id));
    const { getCurrentTime } = useServices();
    const startSession = useStartSession();
    const { tracksCount } = useAppSelector((state) => state.settings);
    const form = useForm(newSessionFormSchema, { kind: 'game', comment: null, date: toIsoDate(getCurrentTime()), tracksCount });
    const { values, errors, setValue } = form;

    if (!pitcher) return <NotFoundScreen />;
    return (
        <FormScreen title="New session" form={form} onSave={(setup) => startSession(pitcher.id, setup)} onComplete={showPlayBall}>
            <AppText variant="title">{pitcher.name}</AppText>
            <ChoiceGroup
                label="Kind"
                choices={KIND_CHOICES}
                value={values.kind}
                onChange={(kind) => setValue('kind', kind)}
                fillsRow
            />
            <DateField value={values.date} onChange={(date) => setValue('date', date)} />
            <CommentField value={values.comment} error={errors.comment} onChange={(comment) => setValue('comment', comment)} />
            {values.kind === 'game' && (
                <SwitchRow
                    icon="scoreboard-outline"
                    title="Track the count"
                    description="Balls, strikes, batters and innings"
                    value={values.tracksCount}
                    onChange={(isOn) => setValue('tracksCount', isOn)}
                    testID="track-count"
                />
            )}
        </FormScreen>
    );
}
