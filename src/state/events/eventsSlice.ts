import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SessionEvent } from '../../domain/sessionEvent';
import { appDataLoaded, metadataLoaded } from '../loadActions';
import { timelineReplaced } from '../sessions/sessionActions';
import { dropDeletedSessions, indexBySession, type SessionIndex } from '../sessions/sessionIndex';

export const eventsSlice = createSlice({
    name: 'events',
    initialState: {} as SessionIndex<SessionEvent>,
    reducers: {
        eventRecorded(state, { payload: event }: PayloadAction<SessionEvent>) {
            (state[event.sessionId] ??= []).push(event);
        },
        eventRemoved(state, { payload: event }: PayloadAction<SessionEvent>) {
            state[event.sessionId] = state[event.sessionId]?.filter(({ id }) => id !== event.id) ?? [];
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(appDataLoaded, (_state, { payload }) => indexBySession(payload.events))
            .addCase(metadataLoaded, (state, { payload }) => dropDeletedSessions(state, payload.sessions))
            .addCase(timelineReplaced, (state, { payload }) => {
                state[payload.session.id] = [...payload.events];
            }),
});

export const { eventRecorded, eventRemoved } = eventsSlice.actions;
