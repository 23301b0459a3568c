export const PITCH_TYPES = ['FB', 'CB', 'SL', 'CH'] as const;
export type PitchType = (typeof PITCH_TYPES)[number];

export const PITCH_NAMES: Record<PitchType, string> = {
    FB: 'Fastball',
    CB: 'Curveball',
    SL: 'Slider',
    CH: 'Change-up',
};
