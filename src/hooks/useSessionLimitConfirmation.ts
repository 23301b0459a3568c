import { formatDate } from '../domain/calendar';
import { MAX_SESSIONS_PER_PITCHER } from '../domain/session';
import { useAppStore } from '../state/hooks';
import { selectOutingOverLimit } from '../state/sessions/sessionSelectors';
import { useConfirmation } from './useConfirmation';

/** The returned function resolves to true if the pitcher has room for a session, or the user agrees to remove the oldest. */
export function useSessionLimitConfirmation(): (pitcherId: string) => Promise<boolean> {
    const { getState } = useAppStore();
    const requestConfirmation = useConfirmation();

    return async (pitcherId) => {
        const oldestSession = selectOutingOverLimit(getState(), pitcherId)?.session;
        if (!oldestSession) return true;
        return requestConfirmation({
            title: `A pitcher keeps ${MAX_SESSIONS_PER_PITCHER} sessions`,
            message: `The oldest session on ${formatDate(oldestSession.date)} will be removed`,
            confirmText: 'Remove and start',
            isDestructive: true,
        });
    };
}
