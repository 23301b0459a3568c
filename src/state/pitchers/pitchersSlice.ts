import { createSlice } from '@reduxjs/toolkit';
import type { Pitcher } from '../../domain/pitcher';
import { hasMetadata } from '../loadActions';

export const pitchersSlice = createSlice({
    name: 'pitchers',
    initialState: [] as Pitcher[],
    reducers: {},
    extraReducers: (builder) => builder.addMatcher(hasMetadata, (_state, { payload }) => payload.pitchers),
});
