import { sumBy } from '../collections';
import type { Pitcher } from '../pitcher';
import { findTypeByLabel, getPitchName, type PitchLabel, type PitchType } from '../pitchTypes';
import type { Zone } from '../zones';
import { getTargetName, getTargetZone, type PlanTarget } from './targets';

export const MAX_PLAN_STEPS = 40;
export const MAX_STEP_PITCHES = 30;

export interface PlanStep {
    pitch: PitchLabel;
    target: PlanTarget;
    pitchCount: number;
}

export interface PlanDetails {
    name: string;
    steps: PlanStep[];
}

export interface Plan extends PlanDetails {
    id: string;
}

/** A session's own copy of a plan, in its pitcher's buttons and cells. Editing the plan does not alter it. */
export interface SessionPlan {
    name: string;
    steps: { type: PitchType; target: Zone; pitchCount: number }[];
}

/** Leaves out the steps whose pitch this pitcher does not throw. */
export function resolvePlan({ name, steps }: PlanDetails, pitcher: Pitcher): SessionPlan {
    return {
        name,
        steps: steps.flatMap(({ pitch, target, pitchCount }) => {
            const type = findTypeByLabel(pitcher.pitchLabels, pitch);
            return type ? [{ type, target: getTargetZone(target, pitcher.throws), pitchCount }] : [];
        }),
    };
}

export function countPlanPitches({ steps }: { steps: { pitchCount: number }[] }): number {
    return sumBy(steps, (step) => step.pitchCount);
}

export function listPlanPitches({ steps }: PlanDetails): PitchLabel[] {
    return [...new Set(steps.map(({ pitch }) => pitch))];
}

/** Example: "Change-up, low, arm side". */
export function describeCall({ pitch, target }: Pick<PlanStep, 'pitch' | 'target'>): string {
    return `${getPitchName(pitch)}, ${getTargetName(target)}`;
}
