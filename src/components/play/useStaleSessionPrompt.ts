import { router } from 'expo-router';
import { useCallback, useRef } from 'react';
import { formatDate } from '../../domain/calendar';
import { isOutingStale } from '../../domain/outing';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useServices } from '../../hooks/useServices';
import { useAppStore } from '../../state/hooks';
import { selectActiveOuting } from '../../state/sessions/sessionSelectors';
import { updateSession } from '../../state/sessions/sessionThunks';

/** Asks once whether to continue a session that was left open on an earlier day. */
export function useStaleSessionPrompt(isEnabled: boolean): void {
    const { dispatch, getState } = useAppStore();
    const { getCurrentTime } = useServices();
    const requestConfirmation = useConfirmation();
    const isAsking = useRef(false);

    const promptIfStale = useCallback(async () => {
        const outing = selectActiveOuting(getState());
        const now = getCurrentTime();
        if (!isEnabled || isAsking.current || !outing || !isOutingStale(outing, now)) return;

        const { id, pitcherId, kind, date } = outing.session;
        isAsking.current = true;
        const startsNewSession = await requestConfirmation({
            title: 'Continue this session?',
            message: `This ${kind} has been open since ${formatDate(date)}. New pitches would be saved under that date.`,
            cancelText: 'Continue it',
            confirmText: 'Start today’s',
            ignoresOutsideTap: true,
        });
        await dispatch(updateSession(id, { stalePromptAt: getCurrentTime().toISOString() }));
        isAsking.current = false;
        if (startsNewSession) router.push(`/pitcher/${pitcherId}/new-session`);
    }, [isEnabled, dispatch, getState, getCurrentTime, requestConfirmation]);

    useForegroundEffect(promptIfStale);
}
