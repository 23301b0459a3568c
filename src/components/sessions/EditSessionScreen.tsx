import { useLocalSearchParams } from 'expo-router';
import { formatPitchCount, joinDetails } from '../../domain/format';
import { editSessionFormSchema } from '../../domain/forms';
import type { Outing } from '../../domain/outing';
import { SESSION_KIND_NAMES } from '../../domain/session';
import { useForm } from '../../hooks/useForm';
import { useAppDispatch, useInitialSelector } from '../../state/hooks';
import { selectOuting } from '../../state/sessions/sessionSelectors';
import { updateSession } from '../../state/sessions/sessionThunks';
import { AppText, DateField, FormScreen, NotFoundScreen, TextField } from '../common';
import { CommentField } from './CommentField';
import { DeleteSessionButton } from './DeleteSessionButton';

export function EditSessionScreen() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const outing = useInitialSelector((state) => selectOuting(state, id));
    return outing ? <EditSessionForm outing={outing} /> : <NotFoundScreen />;
}

function EditSessionForm({ outing }: { outing: Outing }) {
    const { id, kind, status, date, comment, officialPitchCount } = outing.session;
    const dispatch = useAppDispatch();
    const form = useForm(editSessionFormSchema, { date, comment, officialPitchCount: String(officialPitchCount ?? '') });
    const { values, errors, setValue } = form;
    const chartedPitches = formatPitchCount(outing.pitches.length);

    return (
        <FormScreen title="Edit session" form={form} onSave={(changes) => dispatch(updateSession(id, changes))}>
            <AppText variant="title">{joinDetails(SESSION_KIND_NAMES[kind], chartedPitches)}</AppText>
            <DateField value={values.date} onChange={(newDate) => setValue('date', newDate)} />
            <CommentField value={values.comment} error={errors.comment} onChange={(text) => setValue('comment', text)} />
            {kind === 'game' && status === 'complete' && (
                <TextField
                    label="Official pitch count (optional)"
                    hint={`The scorer’s count takes the place of this session’s ${chartedPitches} for the day’s total and rest. Percentages do not change.`}
                    value={values.officialPitchCount}
                    error={errors.officialPitchCount}
                    onChangeText={(text) => setValue('officialPitchCount', text)}
                    inputMode="numeric"
                    testID="official-count"
                />
            )}
            <DeleteSessionButton outing={outing} onDeleted={form.markComplete} />
        </FormScreen>
    );
}
