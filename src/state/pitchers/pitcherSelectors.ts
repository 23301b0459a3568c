import { MAX_PITCHERS } from '../../domain/pitcher';
import type { RootState } from '../store';

export const selectPitchers = (state: RootState) => state.pitchers;

export const selectPitcher = (state: RootState, pitcherId: string | null | undefined) =>
    state.pitchers.find((pitcher) => pitcher.id === pitcherId);

export const selectCurrentPitcher = (state: RootState) => selectPitcher(state, state.appState.currentPitcherId);

export const selectIsAtPitcherLimit = (state: RootState) => state.pitchers.length >= MAX_PITCHERS;
