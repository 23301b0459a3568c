import { createSelector } from '@reduxjs/toolkit';
import { getAvailability } from '../../domain/armCare/availability';
import { getLiveWorkload } from '../../domain/armCare/liveWorkload';
import type { ArmCareQuery } from '../../domain/armCare/pitchingDay';
import { listGameLoads, listRecentWorkload } from '../../domain/armCare/workload';
import { getLaterDate, type IsoDate } from '../../domain/calendar';
import { selectPitcher } from '../pitchers/pitcherSelectors';
import { selectActiveSession, selectPitcherOutings } from '../sessions/sessionSelectors';
import type { RootState } from '../store';

const selectDateArgument = (_state: RootState, _pitcherId: string, date: IsoDate) => date;

/** Newest first. */
export const selectWorkloadEntries = createSelector(
    [(state: RootState) => state.workload, (_state: RootState, pitcherId: string) => pitcherId],
    (entries, pitcherId) =>
        entries.filter((entry) => entry.pitcherId === pitcherId).sort((left, right) => (left.date < right.date ? 1 : -1))
);

const selectArmCareQuery = createSelector(
    [selectPitcher, selectPitcherOutings, selectWorkloadEntries, selectActiveSession, selectDateArgument],
    (pitcher, outings, entries, activeSession, date): ArmCareQuery | null => {
        if (!pitcher) return null;
        const activeGameId = activeSession?.date === date ? activeSession.gameId : null;
        const isInActiveGame = [...entries, ...outings.map(({ session }) => session)].some(({ gameId }) => gameId === activeGameId);
        return { pitcher, loads: listGameLoads(outings, entries), date, gameId: isInActiveGame ? activeGameId : null };
    }
);

export const selectAvailability = createSelector([selectArmCareQuery], (query) => query && getAvailability(query));

/** After a move to an earlier time zone the last game can be dated after `today`, and its rest still applies. */
export function selectAssessmentDate(state: RootState, pitcherId: string, today: IsoDate): IsoDate {
    const loads = selectArmCareQuery(state, pitcherId, today)?.loads ?? [];
    return loads.map(({ date }) => date).reduce(getLaterDate, today);
}

export const selectCurrentAvailability = (state: RootState, pitcherId: string, today: IsoDate) =>
    selectAvailability(state, pitcherId, selectAssessmentDate(state, pitcherId, today));

/** Availability for a game other than the one under way. */
export const selectNewGameAvailability = createSelector(
    [selectArmCareQuery],
    (query) => query && getAvailability({ ...query, gameId: null })
);

const selectWorkloadOnDate = createSelector([selectArmCareQuery], (query) => query && getLiveWorkload(query));

export function selectLiveWorkload(state: RootState) {
    const session = selectActiveSession(state);
    return session?.kind === 'game' ? selectWorkloadOnDate(state, session.pitcherId, session.date) : null;
}

export const selectRecentWorkload = createSelector(
    [selectPitcherOutings, selectWorkloadEntries, selectDateArgument],
    listRecentWorkload
);
