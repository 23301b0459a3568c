import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { appStateUpdated } from '../appState/appStateSlice';
import { appDataLoaded } from '../loadActions';
import { pitchRecorded } from '../pitches/pitchesSlice';
import { activeSessionChanged } from '../sessions/sessionActions';

interface ReviewState {
    /** The session opened from a row, which Zone and Summary show instead of the default one. */
    openedSessionId: string | null;
}

const initialState: ReviewState = { openedSessionId: null };

export const reviewSlice = createSlice({
    name: 'review',
    initialState,
    reducers: {
        sessionOpened: (_state, { payload }: PayloadAction<string>) => ({ openedSessionId: payload }),
        reviewReset: () => initialState,
    },
    extraReducers: (builder) =>
        builder
            .addCase(appStateUpdated, (state, { payload }) => (payload.currentPitcherId ? initialState : state))
            .addMatcher(isAnyOf(activeSessionChanged, pitchRecorded, appDataLoaded), () => initialState),
});

export const { sessionOpened, reviewReset } = reviewSlice.actions;
