import type { PitchType } from '../pitchTypes';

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
    rows: { type: PitchType; values: (string | number)[] }[];
}
