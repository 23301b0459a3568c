import { formatDate } from '../domain/calendar';
import { MAX_SESSIONS_PER_PITCHER } from '../domain/session';
import { useAppStore } from '../state/hooks';
import { selectPitcher } from '../state/pitchers/pitcherSelectors';
import { selectOutingOverLimit, selectPitcherOutings } from '../state/sessions/sessionSelectors';
import { shareSessionReport } from '../state/sharing/sharingThunks';
import { useConfirmation } from './useConfirmation';

/** The returned function resolves to true if the pitcher has room for a session, or the user agrees to remove the oldest. */
export function useSessionLimitConfirmation(): (pitcherId: string) => Promise<boolean> {
    const { dispatch, getState } = useAppStore();
    const requestConfirmation = useConfirmation();

    return async (pitcherId) => {
        const pitcher = selectPitcher(getState(), pitcherId);
        const outing = selectOutingOverLimit(getState(), pitcherId);
        if (!pitcher || !outing) return true;
        const review = { pitcher, outing, history: selectPitcherOutings(getState(), pitcherId) };
        return requestConfirmation({
            title: `A pitcher keeps ${MAX_SESSIONS_PER_PITCHER} sessions`,
            message: `The oldest session on ${formatDate(outing.session.date)} will be removed`,
            confirmText: 'Remove and start',
            isDestructive: true,
            sideAction: {
                text: 'Share its report first',
                onPress: () => dispatch(shareSessionReport(review)),
                testID: 'share-oldest-report',
            },
        });
    };
}
