import { countWhere } from '../collections';
import { formatPercent } from '../format';
import type { Outing } from '../outing';
import type { Pitch } from '../pitch';
import { PITCH_TYPES, type PitchType } from '../pitchTypes';
import type { Totals, TypeTable } from './figures';

export function computeTotals(pitches: readonly Pitch[]): Totals {
    const pitchCount = pitches.length;
    const strikeCount = countWhere(pitches, (pitch) => pitch.isStrike);
    return {
        pitchCount,
        strikeCount,
        ballCount: pitchCount - strikeCount,
        strikePercent: formatPercent(strikeCount, pitchCount),
        strikeRate: pitchCount === 0 ? 0 : strikeCount / pitchCount,
    };
}

export function buildTypeTable({ pitches }: Outing): TypeTable {
    const rows = PITCH_TYPES.map((type) => {
        const { pitchCount, strikeCount, strikePercent } = computeTotals(filterByType(pitches, type));
        return { type, values: [pitchCount, strikeCount, strikePercent, formatPercent(pitchCount, pitches.length)] };
    });
    return { columns: ['Count', 'Strikes', 'Strike %', 'Share'], rows };
}

export type TypeFilter = PitchType | 'all';

export function filterByType(pitches: readonly Pitch[], filter: TypeFilter): readonly Pitch[] {
    return filter === 'all' ? pitches : pitches.filter((pitch) => pitch.type === filter);
}
