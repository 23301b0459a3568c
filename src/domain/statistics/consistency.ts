import { groupBy, sumBy } from '../collections';
import { EMPTY_VALUE } from '../format';
import type { Pitch } from '../pitch';
import { getDistance, ZONES, type Zone } from '../zones';
import type { Figure } from './figures';

const MIN_PITCHES_TO_DESCRIBE = 10;

/** The mean distance from `zone` to a cell picked at random. */
function getRandomDistanceFrom(zone: Zone): number {
    return sumBy(ZONES, (other) => getDistance(zone, other)) / ZONES.length;
}

const RANDOM_PAIR_DISTANCE = sumBy(ZONES, getRandomDistanceFrom) / ZONES.length;

// A spread is a mean distance divided by the same mean for random throws: 0 for one cell, about 1 at random.

function getSpreadAround(target: Zone, pitches: readonly Pitch[]): number {
    return sumBy(pitches, ({ zone }) => getDistance(zone, target)) / pitches.length / getRandomDistanceFrom(target);
}

/** Uses the distance between pairs of pitches, which unlike the distance to their centre does not flatter a small sample. */
function getPairSpread(pitches: readonly Pitch[]): number {
    const cells = [...groupBy(pitches, ({ zone }) => zone)].map(([zone, { length }]) => ({ zone, count: length }));
    const distanceSum = sumBy(cells, (from) => sumBy(cells, (to) => from.count * to.count * getDistance(from.zone, to.zone)));
    return distanceSum / (pitches.length * (pitches.length - 1)) / RANDOM_PAIR_DISTANCE;
}

/** Returns 0 to 100, or null if there is neither a pitch with a target nor a pair of pitches. */
function computeScore(pitches: readonly Pitch[]): number | null {
    const groups = [...groupBy(pitches, ({ target }) => target)]
        .filter(([target, group]) => target !== null || group.length > 1)
        .map(([target, group]) => ({
            weight: group.length,
            spread: target === null ? getPairSpread(group) : getSpreadAround(target, group),
        }));
    if (groups.length === 0) return null;
    const meanSpread = sumBy(groups, ({ weight, spread }) => weight * spread) / sumBy(groups, ({ weight }) => weight);
    return Math.max(0, Math.round(100 * (1 - meanSpread)));
}

function describeScore(score: number): string {
    if (score >= 70) return 'Very tight';
    if (score >= 45) return 'Well grouped';
    return score >= 20 ? 'Loosely grouped' : 'Spread out';
}

export function computeConsistency(pitches: readonly Pitch[]): Figure & { description: string } {
    const score = computeScore(pitches);
    const suffix = pitches.some(({ target }) => target !== null) ? ' around the target' : '';
    const hasEnoughPitches = score !== null && pitches.length >= MIN_PITCHES_TO_DESCRIBE;
    const description = hasEnoughPitches ? describeScore(score) + suffix : 'Too few pitches to be sure';
    return { id: 'consistency', label: 'Consistency', value: score ?? EMPTY_VALUE, description };
}
