import type { Outing } from '../outing';
import type { Pitch } from '../pitch';
import { PITCH_LABELS, type PitchLabel } from '../pitchTypes';
import type { Session } from '../session';
import type { Split, Totals } from './figures';
import { computeTotals, filterByLabel, type LabelFilter } from './totals';

export const BLOCK_SIZE = 15;

export interface TrendPoint extends Totals {
    session: Session;
}

/** `history` is newest first; the result is oldest first. */
export function computeTrend(history: readonly Outing[], filter: LabelFilter): TrendPoint[] {
    return history.map((outing) => ({ session: outing.session, ...computeTotals(filterByLabel(outing, filter)) })).reverse();
}

export function listThrownLabels(history: readonly Outing[]): PitchLabel[] {
    return PITCH_LABELS.filter((label) => history.some((outing) => filterByLabel(outing, label).length > 0));
}

export function splitIntoBlocks(pitches: readonly Pitch[]): Split[] {
    return Array.from({ length: Math.ceil(pitches.length / BLOCK_SIZE) }, (_, blockIndex) => {
        const startIndex = blockIndex * BLOCK_SIZE;
        const block = pitches.slice(startIndex, startIndex + BLOCK_SIZE);
        const label = block.length === 1 ? `#${startIndex + 1}` : `#${startIndex + 1}–${startIndex + block.length}`;
        return { label, ...computeTotals(block) };
    });
}
