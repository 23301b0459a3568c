import { createSlice } from '@reduxjs/toolkit';
import { sortNewestFirst, type Session } from '../../domain/session';
import { hasMetadata } from '../loadActions';

export const sessionsSlice = createSlice({
    name: 'sessions',
    initialState: [] as Session[],
    reducers: {},
    extraReducers: (builder) => builder.addMatcher(hasMetadata, (_state, { payload }) => sortNewestFirst(payload.sessions)),
});
