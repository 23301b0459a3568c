import { sumBy } from '../collections';
import { formatRatio } from '../format';
import type { Outing } from '../outing';
import type { TypeTable } from './figures';
import { groupByType } from './totals';

/** Has a row for each type with a recorded speed. Returns null if there is none. */
export function buildSpeedTable(outing: Outing): TypeTable | null {
    const rows = groupByType(outing).flatMap(({ type, label, pitches }) => {
        const speeds = pitches.flatMap(({ mph }) => mph ?? []);
        if (speeds.length === 0) return [];
        const average = formatRatio(
            sumBy(speeds, (mph) => mph),
            speeds.length
        );
        return { type, label, values: [speeds.length, average, speeds.reduce((top, mph) => Math.max(top, mph))] };
    });
    return rows.length > 0 ? { columns: ['Timed', 'Avg mph', 'Top mph'], rows } : null;
}
