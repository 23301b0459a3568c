import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { INITIAL_APP_STATE, type AppState } from '../../domain/appState';
import { hasMetadata } from '../loadActions';

export const appStateSlice = createSlice({
    name: 'appState',
    initialState: INITIAL_APP_STATE,
    reducers: {
        appStateUpdated: (state, { payload }: PayloadAction<Partial<AppState>>) => ({ ...state, ...payload }),
    },
    extraReducers: (builder) => builder.addMatcher(hasMetadata, (_state, { payload }) => payload.appState),
});

export const { appStateUpdated } = appStateSlice.actions;
