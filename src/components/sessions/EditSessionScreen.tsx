import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { sessionDetailsSchema } from '../../domain/fields';
import { formatPitchCount, joinDetails } from '../../domain/format';
import type { Outing } from '../../domain/outing';
import { SESSION_KIND_NAMES } from '../../domain/session';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useForm } from '../../hooks/useForm';
import { useAppDispatch, useAppStore } from '../../state/hooks';
import { selectOuting } from '../../state/sessions/sessionSelectors';
import { deleteSession, updateSession } from '../../state/sessions/sessionThunks';
import { ActionButton, AppText, DateField, FormScreen, NotFoundScreen } from '../common';
import { CommentField } from './CommentField';

export function EditSessionScreen() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const { getState } = useAppStore();
    // Read once, so that the form stays on screen while it closes after a deletion.
    const [outing] = useState(() => selectOuting(getState(), id));
    return outing ? <EditSessionForm outing={outing} /> : <NotFoundScreen />;
}

function EditSessionForm({ outing: { session, pitches } }: { outing: Outing }) {
    const dispatch = useAppDispatch();
    const requestConfirmation = useConfirmation();
    const form = useForm(sessionDetailsSchema, session);
    const { values, errors, setValue } = form;

    async function confirmDeletion() {
        const isConfirmed = await requestConfirmation({
            title: 'Delete this session?',
            message: 'Its pitches are deleted too. This cannot be undone.',
            confirmText: 'Delete',
            isDestructive: true,
        });
        if (isConfirmed && (await dispatch(deleteSession(session.id)))) form.markComplete();
    }

    return (
        <FormScreen title="Edit session" form={form} onSave={(changes) => dispatch(updateSession(session.id, changes))}>
            <AppText variant="title">{joinDetails(SESSION_KIND_NAMES[session.kind], formatPitchCount(pitches.length))}</AppText>
            <DateField value={values.date} onChange={(date) => setValue('date', date)} />
            <CommentField value={values.comment} error={errors.comment} onChange={(comment) => setValue('comment', comment)} />
            <ActionButton
                mode="text"
                text="Delete session"
                icon="delete-outline"
                isDestructive
                onPress={confirmDeletion}
                testID="delete-session"
            />
        </FormScreen>
    );
}
