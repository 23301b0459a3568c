import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Toast {
    tone: 'success' | 'error';
    message: string;
    action?: 'openPhotoSettings';
}

export const toastSlice = createSlice({
    name: 'toast',
    initialState: null as Toast | null,
    reducers: {
        toastShown: (_state, { payload }: PayloadAction<Toast>) => payload,
        toastDismissed: () => null,
    },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
