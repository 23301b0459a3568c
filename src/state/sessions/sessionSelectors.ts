import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { isDiscardedOnEnd, type Outing } from '../../domain/outing';
import { MAX_SESSIONS_PER_PITCHER, type Session } from '../../domain/session';
import { selectPitcher } from '../pitchers/pitcherSelectors';
import type { RootState } from '../store';

const EMPTY_LIST: readonly never[] = [];

/** An outing keeps its identity until its own data changes, so a pitch does not re-render the other sessions. */
const getOuting = weakMapMemoize((session: Session, pitches: Outing['pitches'], events: Outing['events']): Outing => ({
    session,
    pitches,
    events,
}));

/** Newest first. */
const selectOutings = createSelector(
    [(state: RootState) => state.sessions, (state: RootState) => state.pitches, (state: RootState) => state.events],
    (sessions, pitches, events): Outing[] =>
        sessions.map((session) => getOuting(session, pitches[session.id] ?? EMPTY_LIST, events[session.id] ?? EMPTY_LIST))
);

export const selectOuting = (state: RootState, sessionId: string | null) =>
    selectOutings(state).find(({ session }) => session.id === sessionId);

export const selectPitcherOutings = createSelector(
    [selectOutings, (_state: RootState, pitcherId: string | null | undefined) => pitcherId],
    (outings, pitcherId) => outings.filter(({ session }) => session.pitcherId === pitcherId)
);

export const selectActiveOuting = (state: RootState) => selectOuting(state, state.appState.activeSessionId);

export const selectActiveSession = (state: RootState) => selectActiveOuting(state)?.session;

export const selectActivePitcher = (state: RootState) => selectPitcher(state, selectActiveSession(state)?.pitcherId);

export const selectIsDiscardedOnEnd = (state: RootState) => selectOutings(state).some(isDiscardedOnEnd);

/** The session that a new one for this pitcher removes. An empty active session is discarded first, so it is not counted. */
export function selectOutingOverLimit(state: RootState, pitcherId: string) {
    const keptOutings = selectPitcherOutings(state, pitcherId).filter((outing) => !isDiscardedOnEnd(outing));
    return keptOutings[MAX_SESSIONS_PER_PITCHER - 1];
}
