import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sortNewestFirst, type Session } from '../../domain/session';
import { hasMetadata } from '../loadActions';

export const sessionsSlice = createSlice({
    name: 'sessions',
    initialState: [] as Session[],
    reducers: {
        sessionUpdated: (state, { payload }: PayloadAction<Session>) =>
            state.map((session) => (session.id === payload.id ? payload : session)),
    },
    extraReducers: (builder) => builder.addMatcher(hasMetadata, (_state, { payload }) => sortNewestFirst(payload.sessions)),
});

export const { sessionUpdated } = sessionsSlice.actions;
