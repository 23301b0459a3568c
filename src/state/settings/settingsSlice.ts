import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { hasMetadata } from '../loadActions';

export const settingsSlice = createSlice({
    name: 'settings',
    initialState: DEFAULT_SETTINGS,
    reducers: {},
    extraReducers: (builder) => builder.addMatcher(hasMetadata, (_state, { payload }) => payload.settings),
});
