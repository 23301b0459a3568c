import { formatPitchCount } from '../domain/format';
import { isDiscardedOnEnd } from '../domain/outing';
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
        const outing = selectActiveOuting(getState());
        if (!outing) return;
        const isDiscarded = isDiscardedOnEnd(outing);
        const isConfirmed = await requestConfirmation({
            title: 'End session?',
            message: isDiscarded
                ? 'No pitches were recorded, so this session will be discarded.'
                : `It is saved with ${formatPitchCount(outing.pitches.length)}. Pitches cannot be added or changed afterwards.`,
            confirmText: isDiscarded ? 'Discard' : 'End session',
        });
        if (!isConfirmed) return;
        const isEnded = await dispatch(endSession());
        // Summary shows the current pitcher, who may be waiting for another pitcher's session to end.
        const isCurrentPitcher = outing.session.pitcherId === getState().appState.currentPitcherId;
        if (isEnded && !isDiscarded && isCurrentPitcher) showTab('summary');
    };
}
