import { groupBy } from '../collections';
import { formatPercent } from '../format';
import type { Pitch } from '../pitch';
import { ZONES, type Zone } from '../zones';

const MAX_HEAT_LEVEL = 5;

export interface HeatCell {
    zone: Zone;
    count: number;
    percent: string;
    /** 0 for no pitches, else 1 to 5 in proportion to the cell with the most. */
    level: number;
}

export interface HeatMap {
    getCell(zone: Zone): HeatCell;
    maxPercent: string;
}

export function computeHeatMap(pitches: readonly Pitch[]): HeatMap {
    const pitchesByZone = groupBy(pitches, (pitch) => pitch.zone);
    const getCount = (zone: Zone) => pitchesByZone.get(zone)?.length ?? 0;
    const maxCount = Math.max(...ZONES.map(getCount));
    const getCell = (zone: Zone) => {
        const count = getCount(zone);
        const level = count === 0 ? 0 : Math.ceil((count * MAX_HEAT_LEVEL) / maxCount);
        return { zone, count, percent: formatPercent(count, pitches.length), level };
    };
    return { getCell, maxPercent: formatPercent(maxCount, pitches.length) };
}
