export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Settings {
    appearance: Appearance;
    isSoundOn: boolean;
    isHapticsOn: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
    appearance: 'system',
    isSoundOn: true,
    isHapticsOn: true,
};
