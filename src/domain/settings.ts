import type { SessionSetup } from './session';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const PAPER_SIZES = ['Letter', 'A4'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

export interface Settings {
    appearance: Appearance;
    paperSize: PaperSize;
    isSoundOn: boolean;
    isHapticsOn: boolean;
    isSpeechOn: boolean;
    // The session form's switches, as last used.
    tracksCount: boolean;
    usesTargets: boolean;
    recordsSpeed: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
    appearance: 'system',
    paperSize: 'Letter',
    isSoundOn: true,
    isHapticsOn: true,
    isSpeechOn: false,
    tracksCount: false,
    usesTargets: false,
    recordsSpeed: false,
};

export function getRememberedOptions({ kind, tracksCount, usesTargets, recordsSpeed }: SessionSetup): Partial<Settings> {
    return kind === 'game' ? { tracksCount, recordsSpeed } : { usesTargets, recordsSpeed };
}
