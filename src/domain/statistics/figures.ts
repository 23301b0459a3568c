import type { PitchLabel, PitchType } from '../pitchTypes';

/** A labelled statistic, ready to show. */
export interface Figure {
    /** Stable identifier; screens use it as the value's `testID`. */
    id: string;
    label: string;
    value: string | number;
}

/** Statistics with a row for each pitch type, ready to show. */
export interface TypeTable {
    columns: string[];
    rows: { type: PitchType; label: PitchLabel; values: (string | number)[] }[];
}

export interface Totals {
    pitchCount: number;
    strikeCount: number;
    ballCount: number;
    strikePercent: string;
    /** 0 to 1, for drawing; 0 for an empty set. */
    strikeRate: number;
}

/** The totals of one part of a session, such as an inning. */
export interface Split extends Totals {
    label: string;
}
