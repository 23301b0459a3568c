import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { PitchResult } from '../../domain/pitch';
import type { PitchType } from '../../domain/pitchTypes';
import type { Zone } from '../../domain/zones';
import { appDataLoaded } from '../loadActions';
import { activeSessionChanged } from '../sessions/sessionActions';

interface Flash {
    zone: Zone;
    result: PitchResult;
}

/** The state of Play Ball that is not stored. */
interface ChartingState {
    /** Type choices whose writes have not settled, oldest first. A choice applies from its tap, not from its commit. */
    pendingTypes: PitchType[];
    isStrikeToggleOn: boolean;
    flash: Flash | null;
}

const initialState: ChartingState = { pendingTypes: [], isStrikeToggleOn: false, flash: null };

export const chartingSlice = createSlice({
    name: 'charting',
    initialState,
    reducers: {
        typeChosen(state, { payload }: PayloadAction<PitchType>) {
            state.pendingTypes.push(payload);
        },
        typeWriteSettled(state) {
            state.pendingTypes.shift();
        },
        strikeToggleSet(state, { payload }: PayloadAction<boolean>) {
            state.isStrikeToggleOn = payload;
        },
        strikeTogglePressed(state) {
            state.isStrikeToggleOn = !state.isStrikeToggleOn;
        },
        flashStarted(state, { payload }: PayloadAction<Flash>) {
            state.flash = payload;
        },
        flashEnded(state) {
            state.flash = null;
        },
    },
    extraReducers: (builder) =>
        builder.addMatcher(isAnyOf(activeSessionChanged, appDataLoaded), ({ pendingTypes }) => ({ ...initialState, pendingTypes })),
});

export const { typeChosen, typeWriteSettled, strikeToggleSet, strikeTogglePressed, flashStarted, flashEnded } =
    chartingSlice.actions;
