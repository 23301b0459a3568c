import { createSlice } from '@reduxjs/toolkit';
import type { WorkloadEntry } from '../../domain/armCare/workload';
import { hasMetadata } from '../loadActions';

export const workloadSlice = createSlice({
    name: 'workload',
    initialState: [] as WorkloadEntry[],
    reducers: {},
    extraReducers: (builder) => builder.addMatcher(hasMetadata, (_state, { payload }) => payload.workload),
});
