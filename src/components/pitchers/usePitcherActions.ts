import { router } from 'expo-router';
import type { Pitcher } from '../../domain/pitcher';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useAppDispatch } from '../../state/hooks';
import { deletePitcher } from '../../state/pitchers/pitcherThunks';

export function usePitcherActions(pitcher: Pitcher) {
    const dispatch = useAppDispatch();
    const requestConfirmation = useConfirmation();

    return {
        openEditForm: () => router.push(`/pitcher/${pitcher.id}/edit`),
        async confirmDeletion() {
            const isConfirmed = await requestConfirmation({
                title: `Delete ${pitcher.name}?`,
                message: 'Their sessions and pitches are deleted too. This cannot be undone.',
                confirmText: 'Delete',
                isDestructive: true,
            });
            if (isConfirmed) await dispatch(deletePitcher(pitcher.id));
        },
    };
}
