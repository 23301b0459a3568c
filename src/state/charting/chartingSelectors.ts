import { createSelector } from '@reduxjs/toolkit';
import { computeTotals } from '../../domain/statistics/totals';
import { selectActiveOuting } from '../sessions/sessionSelectors';
import type { RootState } from '../store';

export const selectChosenType = (state: RootState) => state.charting.pendingTypes.at(-1) ?? state.appState.selectedType;

export const selectLastPitch = (state: RootState) => selectActiveOuting(state)?.pitches.at(-1);

export const selectRunningTotals = createSelector([selectActiveOuting], (outing) => computeTotals(outing?.pitches ?? []));
