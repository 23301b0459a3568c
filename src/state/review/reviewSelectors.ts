import { createSelector } from '@reduxjs/toolkit';
import type { Outing, OutingReview } from '../../domain/outing';
import { selectCurrentPitcher } from '../pitchers/pitcherSelectors';
import { selectPitcherOutings } from '../sessions/sessionSelectors';
import type { RootState } from '../store';

export interface ShownReview extends OutingReview {
    /** What Zone and Summary show unless a row was opened: the active outing, else the latest. */
    defaultOuting: Outing;
}

export const selectShownReview = createSelector(
    [
        selectCurrentPitcher,
        (state: RootState) => selectPitcherOutings(state, state.appState.currentPitcherId),
        (state: RootState) => state.review.openedSessionId,
    ],
    (pitcher, history, openedSessionId): ShownReview | undefined => {
        const defaultOuting = history.find(({ session }) => session.status === 'active') ?? history[0];
        if (!pitcher || !defaultOuting) return undefined;
        const outing = history.find(({ session }) => session.id === openedSessionId) ?? defaultOuting;
        return { pitcher, outing, history, defaultOuting };
    }
);
