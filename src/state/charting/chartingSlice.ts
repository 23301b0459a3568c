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

/** Choices that apply to the next pitch only. */
interface Overrides {
    /** The strike toggle. */
    isStrike: boolean;
    /** Replaces the type that the plan calls for. */
    type: PitchType | null;
}

/** The state of Play Ball that is not stored. */
interface ChartingState {
    /** Type choices whose writes have not settled, oldest first. A choice applies from its tap, not from its commit. */
    pendingTypes: PitchType[];
    overrides: Overrides;
    isChoosingTarget: boolean;
    flash: Flash | null;
}

const initialState: ChartingState = {
    pendingTypes: [],
    overrides: { isStrike: false, type: null },
    isChoosingTarget: false,
    flash: null,
};

export const chartingSlice = createSlice({
    name: 'charting',
    initialState,
    reducers: {
        typeChosen(state, { payload }: PayloadAction<PitchType>) {
            state.pendingTypes.push(payload);
            state.overrides.type = null;
        },
        typeWriteSettled(state) {
            state.pendingTypes.shift();
        },
        typeOverridden(state, { payload }: PayloadAction<PitchType>) {
            state.overrides.type = payload;
        },
        strikeTogglePressed(state) {
            state.overrides.isStrike = !state.overrides.isStrike;
        },
        overridesUsed(state) {
            state.overrides = initialState.overrides;
        },
        overridesRestored(state, { payload }: PayloadAction<Overrides>) {
            state.overrides = payload;
        },
        targetModeSet(state, { payload }: PayloadAction<boolean>) {
            state.isChoosingTarget = payload;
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

export const {
    typeChosen,
    typeWriteSettled,
    typeOverridden,
    strikeTogglePressed,
    overridesUsed,
    overridesRestored,
    targetModeSet,
    flashStarted,
    flashEnded,
} = chartingSlice.actions;
