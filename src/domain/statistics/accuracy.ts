import { countWhere } from '../collections';
import { EMPTY_VALUE, formatPercent } from '../format';
import type { Pitch } from '../pitch';
import type { Hand } from '../pitcher';
import { getDistance, isInStrikeZone, mirrorForHand, type Zone } from '../zones';
import type { Figure } from './figures';

const MISS_DIRECTIONS: { label: string; phrase: string; rightHandedZones: Zone[] }[] = [
    { label: 'High', phrase: 'high', rightHandedZones: [5, 6] },
    { label: 'Low', phrase: 'low', rightHandedZones: [9, 10] },
    { label: 'Arm side', phrase: 'to the arm side', rightHandedZones: [11, 12] },
    { label: 'Glove side', phrase: 'to the glove side', rightHandedZones: [7, 8] },
];

export interface MissCount {
    label: string;
    /** Completes "misses were …". */
    phrase: string;
    count: number;
    /** The misses in all four directions. */
    total: number;
}

/** A miss is a ball outside the zone. A pitch that the batter chased is not one, nor is a ball called inside the zone. */
export function countMisses(pitches: readonly Pitch[], hand: Hand): MissCount[] {
    const zones = pitches
        .filter(({ isStrike, zone }) => !isStrike && !isInStrikeZone(zone))
        .map(({ zone }) => mirrorForHand(zone, hand));
    return MISS_DIRECTIONS.map(({ label, phrase, rightHandedZones }) => ({
        label,
        phrase,
        count: countWhere(zones, (zone) => rightHandedZones.includes(zone)),
        total: zones.length,
    }));
}

export function listMissFigures(pitches: readonly Pitch[], hand: Hand): Figure[] {
    return countMisses(pitches, hand).map(({ label, count }) => ({
        id: `miss-${label.toLowerCase().replace(' ', '-')}`,
        label,
        value: pitches.length === 0 ? EMPTY_VALUE : count,
    }));
}

export function listAccuracyFigures(pitches: readonly Pitch[], usesTargets: boolean): Figure[] {
    const inZoneCount = countWhere(pitches, ({ zone }) => isInStrikeZone(zone));
    const inZone = { id: 'in-zone-pct', label: 'In zone', value: formatPercent(inZoneCount, pitches.length) };
    if (!usesTargets) return [inZone];

    const distances = pitches.flatMap(({ zone, target }) => (target === null ? [] : getDistance(zone, target)));
    const getPercentAt = (distance: number) =>
        formatPercent(
            countWhere(distances, (other) => other === distance),
            distances.length
        );
    return [
        inZone,
        { id: 'on-target-pct', label: 'On target', value: getPercentAt(0) },
        { id: 'near-miss-pct', label: 'Near miss', value: getPercentAt(1) },
    ];
}
