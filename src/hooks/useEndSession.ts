import { formatPitchCount } from '../domain/format';
import { showTab } from '../navigation';
import { useAppStore } from '../state/hooks';
import { selectActiveOuting } from '../state/sessions/sessionSelectors';
import { endSession } from '../state/sessions/sessionThunks';
import { waitForWrites } from '../state/writes';
import { useConfirmation } from './useConfirmation';

export function useEndSession(): () => Promise<void> {
    const { dispatch, getState } = useAppStore();
    const requestConfirmation = useConfirmation();

    return async () => {
        await dispatch(waitForWrites());
        const pitchCount = selectActiveOuting(getState())?.pitches.length ?? 0;
        const isEmpty = pitchCount === 0;
        const isConfirmed = await requestConfirmation({
            title: 'End session?',
            message: isEmpty
                ? 'No pitches were recorded, so this session will be discarded.'
                : `It is saved with ${formatPitchCount(pitchCount)}. Pitches cannot be added or changed afterwards.`,
            confirmText: isEmpty ? 'Discard' : 'End session',
        });
        if (!isConfirmed) return;
        const isEnded = await dispatch(endSession());
        if (isEnded && !isEmpty) showTab('summary');
    };
}
