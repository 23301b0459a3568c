import type { Hand } from '../pitcher';
import { mirrorForHand, type Zone } from '../zones';

export const PLAN_TARGETS = [
    'highArm',
    'highGlove',
    'lowArm',
    'lowGlove',
    'aboveArm',
    'aboveGlove',
    'highWideGlove',
    'lowWideGlove',
    'belowGlove',
    'belowArm',
    'lowWideArm',
    'highWideArm',
] as const;

/** A cell named by the pitcher's own sides, so that one plan serves both hands. */
export type PlanTarget = (typeof PLAN_TARGETS)[number];

const TARGET_CELLS: Record<PlanTarget, { rightHandedZone: Zone; name: string }> = {
    highArm: { rightHandedZone: 1, name: 'high, arm side' },
    highGlove: { rightHandedZone: 2, name: 'high, glove side' },
    lowArm: { rightHandedZone: 3, name: 'low, arm side' },
    lowGlove: { rightHandedZone: 4, name: 'low, glove side' },
    aboveArm: { rightHandedZone: 5, name: 'very high, arm side' },
    aboveGlove: { rightHandedZone: 6, name: 'very high, glove side' },
    highWideGlove: { rightHandedZone: 7, name: 'high, wide glove side' },
    lowWideGlove: { rightHandedZone: 8, name: 'low, wide glove side' },
    belowGlove: { rightHandedZone: 9, name: 'in the dirt, glove side' },
    belowArm: { rightHandedZone: 10, name: 'in the dirt, arm side' },
    lowWideArm: { rightHandedZone: 11, name: 'low, wide arm side' },
    highWideArm: { rightHandedZone: 12, name: 'high, wide arm side' },
};

export function getTargetName(target: PlanTarget): string {
    return TARGET_CELLS[target].name;
}

export function getTargetZone(target: PlanTarget, hand: Hand): Zone {
    return mirrorForHand(TARGET_CELLS[target].rightHandedZone, hand);
}

export function getZoneTarget(zone: Zone, hand: Hand): PlanTarget {
    const target = PLAN_TARGETS.find((candidate) => getTargetZone(candidate, hand) === zone);
    if (!target) throw new RangeError(`zone ${zone} has no plan target`);
    return target;
}
