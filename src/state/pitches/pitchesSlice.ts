import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Pitch } from '../../domain/pitch';
import { appDataLoaded, metadataLoaded } from '../loadActions';
import { timelineReplaced } from '../sessions/sessionActions';
import { dropDeletedSessions, indexBySession, type SessionIndex } from '../sessions/sessionIndex';

export const pitchesSlice = createSlice({
    name: 'pitches',
    initialState: {} as SessionIndex<Pitch>,
    reducers: {
        pitchRecorded(state, { payload: pitch }: PayloadAction<Pitch>) {
            (state[pitch.sessionId] ??= []).push(pitch);
        },
        pitchChanged(state, { payload: pitch }: PayloadAction<Pitch>) {
            state[pitch.sessionId]?.splice(pitch.seq - 1, 1, pitch);
        },
        lastPitchRemoved(state, { payload: sessionId }: PayloadAction<string>) {
            state[sessionId]?.pop();
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(appDataLoaded, (_state, { payload }) => indexBySession(payload.pitches))
            .addCase(metadataLoaded, (state, { payload }) => dropDeletedSessions(state, payload.sessions))
            .addCase(timelineReplaced, (state, { payload }) => {
                state[payload.session.id] = [...payload.pitches];
            }),
});

export const { pitchRecorded, pitchChanged, lastPitchRemoved } = pitchesSlice.actions;
