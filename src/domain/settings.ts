import type { SessionSetup } from './session';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Settings {
    appearance: Appearance;
    isSoundOn: boolean;
    isHapticsOn: boolean;
    /** The session form's switch, as last used. */
    tracksCount: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
    appearance: 'system',
    isSoundOn: true,
    isHapticsOn: true,
    tracksCount: false,
};

export function getRememberedOptions({ tracksCount }: SessionSetup): Partial<Settings> {
    return { tracksCount };
}
