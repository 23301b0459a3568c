import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Pitch } from '../../domain/pitch';
import { appDataLoaded, metadataLoaded } from '../loadActions';
import { dropDeletedSessions, indexBySession, type SessionIndex } from '../sessions/sessionIndex';

export const pitchesSlice = createSlice({
    name: 'pitches',
    initialState: {} as SessionIndex<Pitch>,
    reducers: {
        pitchRecorded(state, { payload: pitch }: PayloadAction<Pitch>) {
            (state[pitch.sessionId] ??= []).push(pitch);
        },
        lastPitchRemoved(state, { payload: sessionId }: PayloadAction<string>) {
            state[sessionId]?.pop();
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(appDataLoaded, (_state, { payload }) => indexBySession(payload.pitches))
            .addCase(metadataLoaded, (state, { payload }) => dropDeletedSessions(state, payload.sessions)),
});

export const { pitchRecorded, lastPitchRemoved } = pitchesSlice.actions;
