import { createSelector } from '@reduxjs/toolkit';
import { describeCall } from '../../domain/plans/plan';
import { derivePlanProgress } from '../../domain/plans/progress';
import { getZoneTarget } from '../../domain/plans/targets';
import { derivePlays, OUTCOME_NAMES } from '../../domain/plays';
import { GAME_START } from '../../domain/situation';
import { computeTotals } from '../../domain/statistics/totals';
import { findTrailingEvent } from '../../domain/timeline';
import { selectActiveOuting, selectActivePitcher, selectActiveSession } from '../sessions/sessionSelectors';
import type { RootState } from '../store';

export const selectChosenType = (state: RootState) => state.charting.pendingTypes.at(-1) ?? state.appState.selectedType;

export const selectLastPitch = (state: RootState) => selectActiveOuting(state)?.pitches.at(-1);

export const selectRunningTotals = createSelector([selectActiveOuting], (outing) => computeTotals(outing?.pitches ?? []));

export const selectTrailingEvent = createSelector([selectActiveOuting], (outing) => outing && findTrailingEvent(outing));

const selectLastPlay = createSelector([selectActiveOuting], (outing) =>
    outing?.session.tracksCount ? derivePlays(outing).at(-1) : undefined
);

export const selectSituation = (state: RootState) =>
    selectLastPlay(state)?.after ?? selectActiveOuting(state)?.session.startSituation ?? GAME_START;

/** "Strikeout" or "Walk" if the last entry ended a plate appearance that way. */
export function selectLastOutcomeName(state: RootState): string | undefined {
    const outcome = selectLastPlay(state)?.outcome;
    return outcome ? OUTCOME_NAMES[outcome] : undefined;
}

export const selectPlanProgress = createSelector([selectActiveOuting], (outing) => (outing ? derivePlanProgress(outing) : null));

/** A queued pitch passes the choices that stood at its tap. */
export const selectNextType = (
    state: RootState,
    overrideType = state.charting.overrides.type,
    chosenType = selectChosenType(state)
) => overrideType ?? selectPlanProgress(state)?.step?.type ?? chosenType;

export const selectTarget = (state: RootState) =>
    selectPlanProgress(state)?.step?.target ?? selectActiveSession(state)?.target ?? null;

export function selectPlanCall(state: RootState): string | undefined {
    const step = selectPlanProgress(state)?.step;
    const session = selectActiveSession(state);
    const pitcher = selectActivePitcher(state);
    if (!step || !session || !pitcher) return undefined;
    return describeCall({ pitch: session.pitchLabels[step.type], target: getZoneTarget(step.target, pitcher.throws) });
}
