import { useLocalSearchParams } from 'expo-router';
import { workloadFormSchema } from '../../domain/forms';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useForm } from '../../hooks/useForm';
import { useToday } from '../../hooks/useToday';
import { useAppDispatch, useInitialSelector } from '../../state/hooks';
import { selectWorkloadEntries } from '../../state/workload/workloadSelectors';
import { addWorkloadEntry, deleteWorkloadEntry, updateWorkloadEntry } from '../../state/workload/workloadThunks';
import { ActionButton, DateField, FormScreen, NotFoundScreen, TextField } from '../common';

/** Edits the entry named by the route, or adds one if the route names none. */
export function WorkloadFormScreen() {
    const { id: pitcherId, entryId } = useLocalSearchParams<{ id: string; entryId?: string }>();
    const dispatch = useAppDispatch();
    const requestConfirmation = useConfirmation();
    const today = useToday();
    const entry = useInitialSelector((state) => selectWorkloadEntries(state, pitcherId).find(({ id }) => id === entryId));
    const form = useForm(workloadFormSchema, { date: entry?.date ?? today, pitchCount: String(entry?.pitchCount ?? '') });
    if (entryId !== undefined && !entry) return <NotFoundScreen />;

    async function confirmRemoval(id: string) {
        const isConfirmed = await requestConfirmation({
            title: 'Remove these pitches?',
            message: 'They will no longer count toward the day or toward rest.',
            confirmText: 'Remove',
            isDestructive: true,
        });
        if (isConfirmed && (await dispatch(deleteWorkloadEntry(id)))) form.markComplete();
    }

    return (
        <FormScreen
            title={entry ? 'Edit pitches' : 'Add pitches'}
            form={form}
            onSave={(details) => dispatch(entry ? updateWorkloadEntry(entry.id, details) : addWorkloadEntry(pitcherId, details))}
        >
            <TextField
                label="Game pitches"
                value={form.values.pitchCount}
                error={form.errors.pitchCount}
                onChangeText={(text) => form.setValue('pitchCount', text)}
                inputMode="numeric"
                testID="workload-pitches"
            />
            <DateField value={form.values.date} onChange={(date) => form.setValue('date', date)} />
            {entry && (
                <ActionButton
                    mode="text"
                    text="Remove"
                    icon="delete-outline"
                    isDestructive
                    onPress={() => confirmRemoval(entry.id)}
                    testID="delete-workload"
                />
            )}
        </FormScreen>
    );
}
