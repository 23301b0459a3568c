import { createAction } from '@reduxjs/toolkit';

/** A session started or ended. Slices reset the transient state that belonged to the previous one. */
export const activeSessionChanged = createAction('sessions/activeSessionChanged');
