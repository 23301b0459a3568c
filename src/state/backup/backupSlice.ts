import { createSlice } from '@reduxjs/toolkit';

export const backupSlice = createSlice({
    name: 'backup',
    initialState: { hasReplacedData: false },
    reducers: {
        replacedDataFound: () => ({ hasReplacedData: true }),
    },
});

export const { replacedDataFound } = backupSlice.actions;
