/** The four buttons, and what is stored with a pitch. */
export const PITCH_TYPES = ['FB', 'CB', 'SL', 'CH'] as const;
export type PitchType = (typeof PITCH_TYPES)[number];

export const ALTERNATE_LABELS = ['Rise', 'Drop', 'Screw', 'Sinker', 'Cutter', 'Splitter', 'Knuckle'] as const;
export const PITCH_LABELS = [...PITCH_TYPES, ...ALTERNATE_LABELS] as const;

/** The pitch that a button stands for. Sessions and plans are matched by label, never by type. */
export type PitchLabel = (typeof PITCH_LABELS)[number];
export type PitchLabels = Record<PitchType, PitchLabel>;

export const DEFAULT_PITCH_LABELS: PitchLabels = { FB: 'FB', CB: 'CB', SL: 'SL', CH: 'CH' };

const FULL_NAMES: Partial<Record<PitchLabel, string>> = { FB: 'Fastball', CB: 'Curveball', SL: 'Slider', CH: 'Change-up' };

export function getPitchName(label: PitchLabel): string {
    return FULL_NAMES[label] ?? label;
}

export function findTypeByLabel(labels: PitchLabels, label: PitchLabel): PitchType | undefined {
    return PITCH_TYPES.find((type) => labels[type] === label);
}
