import { createSlice } from '@reduxjs/toolkit';
import type { Plan } from '../../domain/plans/plan';
import { hasMetadata } from '../loadActions';

export const plansSlice = createSlice({
    name: 'plans',
    initialState: [] as Plan[],
    reducers: {},
    extraReducers: (builder) => builder.addMatcher(hasMetadata, (_state, { payload }) => payload.plans),
});
