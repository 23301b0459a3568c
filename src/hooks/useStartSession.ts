import { describeRulesSource } from '../domain/armCare/rules';
import { formatDate } from '../domain/calendar';
import { isDiscardedOnEnd } from '../domain/outing';
import type { SessionSetup } from '../domain/session';
import { useAppStore } from '../state/hooks';
import { selectPitcher } from '../state/pitchers/pitcherSelectors';
import { selectActiveOuting, selectActivePitcher } from '../state/sessions/sessionSelectors';
import { startSession } from '../state/sessions/sessionThunks';
import { selectAssessmentDate, selectNewGameAvailability } from '../state/workload/workloadSelectors';
import { waitForWrites } from '../state/writes';
import { useConfirmation } from './useConfirmation';
import { useSessionLimitConfirmation } from './useSessionLimitConfirmation';
import { useToday } from './useToday';

/** The returned function asks every question before it writes, so cancelling any of them changes nothing. */
export function useStartSession(): (pitcherId: string, setup: SessionSetup) => Promise<boolean> {
    const { dispatch, getState } = useAppStore();
    const today = useToday();
    const requestConfirmation = useConfirmation();
    const confirmSessionLimit = useSessionLimitConfirmation();

    async function confirmEndOfActiveSession(): Promise<boolean> {
        const outing = selectActiveOuting(getState());
        const pitcher = selectActivePitcher(getState());
        if (!outing || !pitcher) return true;
        const { kind, date } = outing.session;
        const consequence = isDiscardedOnEnd(outing) ? 'It has no pitches, so it will be discarded.' : 'End it to start this one.';
        return requestConfirmation({
            title: 'End the open session?',
            message: `${pitcher.name}’s ${kind} on ${formatDate(date)} is still open. ${consequence}`,
            confirmText: 'End and continue',
        });
    }

    async function confirmRestWarning(pitcherId: string, { kind, date }: SessionSetup): Promise<boolean> {
        const pitcher = selectPitcher(getState(), pitcherId);
        // A backdated game is judged by the games before it.
        const assessmentDate = date < today ? date : selectAssessmentDate(getState(), pitcherId, date);
        const availability = selectNewGameAvailability(getState(), pitcherId, assessmentDate);
        if (kind !== 'game' || !pitcher || availability?.status !== 'resting') return true;
        return requestConfirmation({
            title: `${pitcher.name} should be resting`,
            message: `${availability.text}. ${describeRulesSource(pitcher)}`,
            confirmText: 'Start anyway',
        });
    }

    return async (pitcherId, setup) => {
        await dispatch(waitForWrites());
        if (!(await confirmRestWarning(pitcherId, setup))) return false;
        if (!(await confirmEndOfActiveSession())) return false;
        if (!(await confirmSessionLimit(pitcherId))) return false;
        return dispatch(startSession(pitcherId, setup));
    };
}
