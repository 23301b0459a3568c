import { formatDate } from '../domain/calendar';
import type { SessionSetup } from '../domain/session';
import { useAppStore } from '../state/hooks';
import { selectActiveOuting, selectActivePitcher } from '../state/sessions/sessionSelectors';
import { startSession } from '../state/sessions/sessionThunks';
import { waitForWrites } from '../state/writes';
import { useConfirmation } from './useConfirmation';
import { useSessionLimitConfirmation } from './useSessionLimitConfirmation';

/** The returned function asks every question before it writes, so cancelling any of them changes nothing. */
export function useStartSession(): (pitcherId: string, setup: SessionSetup) => Promise<boolean> {
    const { dispatch, getState } = useAppStore();
    const requestConfirmation = useConfirmation();
    const confirmSessionLimit = useSessionLimitConfirmation();

    async function confirmEndOfActiveSession(): Promise<boolean> {
        const outing = selectActiveOuting(getState());
        const pitcher = selectActivePitcher(getState());
        if (!outing || !pitcher) return true;
        const { kind, date } = outing.session;
        const consequence =
            outing.pitches.length === 0 ? 'It has no pitches, so it will be discarded.' : 'End it to start this one.';
        return requestConfirmation({
            title: 'End the open session?',
            message: `${pitcher.name}’s ${kind} on ${formatDate(date)} is still open. ${consequence}`,
            confirmText: 'End and continue',
        });
    }

    return async (pitcherId, setup) => {
        await dispatch(waitForWrites());
        if (!(await confirmEndOfActiveSession())) return false;
        if (!(await confirmSessionLimit(pitcherId))) return false;
        return dispatch(startSession(pitcherId, setup));
    };
}
