import { createAction } from '@reduxjs/toolkit';
import type { Outing } from '../../domain/outing';

/** A session started or ended. Slices reset the transient state that belonged to the previous one. */
export const activeSessionChanged = createAction('sessions/activeSessionChanged');

/** The pitches and events of one session were rewritten together. */
export const timelineReplaced = createAction<Outing>('sessions/timelineReplaced');
