import type { PitchType } from './pitchTypes';

export const TABS = ['pitchers', 'play', 'zone', 'summary'] as const;
export type Tab = (typeof TABS)[number];

/** What a launch restores. */
export interface AppState {
    currentPitcherId: string | null;
    activeSessionId: string | null;
    lastTab: Tab;
    selectedType: PitchType;
}

export const INITIAL_APP_STATE: AppState = {
    currentPitcherId: null,
    activeSessionId: null,
    lastTab: 'pitchers',
    selectedType: 'FB',
};
