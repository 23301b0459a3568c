import { countWhere } from '../collections';
import { formatPercent } from '../format';
import type { Outing } from '../outing';
import type { Pitch } from '../pitch';
import { findTypeByLabel, PITCH_TYPES, type PitchLabel } from '../pitchTypes';
import type { Figure, Totals, TypeTable } from './figures';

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

export function listTotalFigures(pitches: readonly Pitch[]): Figure[] {
    const { pitchCount, strikeCount, ballCount, strikePercent } = computeTotals(pitches);
    return [
        { id: 'summary-pitches', label: 'Pitches', value: pitchCount },
        { id: 'summary-strikes', label: 'Strikes', value: strikeCount },
        { id: 'summary-balls', label: 'Balls', value: ballCount },
        { id: 'summary-strike-pct', label: 'Strike %', value: strikePercent },
    ];
}

export type LabelFilter = PitchLabel | 'all';

export function filterByLabel({ session, pitches }: Outing, filter: LabelFilter): readonly Pitch[] {
    if (filter === 'all') return pitches;
    const type = findTypeByLabel(session.pitchLabels, filter);
    return pitches.filter((pitch) => pitch.type === type);
}

export function groupByType(outing: Outing) {
    return PITCH_TYPES.map((type) => {
        const label = outing.session.pitchLabels[type];
        return { type, label, pitches: filterByLabel(outing, label) };
    });
}

export function buildTypeTable(outing: Outing): TypeTable {
    const rows = groupByType(outing).map(({ type, label, pitches }) => {
        const { pitchCount, strikeCount, strikePercent } = computeTotals(pitches);
        return { type, label, values: [pitchCount, strikeCount, strikePercent, formatPercent(pitchCount, outing.pitches.length)] };
    });
    return { columns: ['Count', 'Strikes', 'Strike %', 'Share'], rows };
}
