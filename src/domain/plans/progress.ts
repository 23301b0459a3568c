import type { Outing } from '../outing';
import type { EventDetails } from '../sessionEvent';
import { buildTimeline, isPitch } from '../timeline';
import type { SessionPlan } from './plan';

export interface PlanProgress {
    /** Undefined past the last step. */
    step: SessionPlan['steps'][number] | undefined;
    stepIndex: number;
    stepCount: number;
    /** Pitches thrown so far in this step. */
    thrownCount: number;
}

/** Derived from the timeline, so Undo and a relaunch land on the right step. Null for a session without a plan. */
export function derivePlanProgress(outing: Outing): PlanProgress | null {
    if (!outing.session.plan) return null;
    const { steps } = outing.session.plan;
    let stepIndex = 0;
    let thrownCount = 0;
    for (const entry of buildTimeline(outing)) {
        if (isPitch(entry)) {
            thrownCount++;
            if (thrownCount !== steps[stepIndex]?.pitchCount) continue;
            stepIndex++;
            thrownCount = 0;
        } else if ('stepIndex' in entry.details) {
            stepIndex = entry.details.stepIndex;
            thrownCount = 0;
        }
    }
    return { step: steps[stepIndex], stepIndex, stepCount: steps.length, thrownCount };
}

export type PlanMove = 'skipStep' | 'repeatStep';

/** Repeat restarts a step that is under way, or else the one just finished. Returns null if there is nowhere to move. */
export function getPlanMoveEvent({ step, stepIndex, thrownCount }: PlanProgress, kind: PlanMove): EventDetails | null {
    if (kind === 'skipStep') return step ? { kind, stepIndex: stepIndex + 1 } : null;
    const repeatedIndex = step && thrownCount > 0 ? stepIndex : stepIndex - 1;
    return repeatedIndex >= 0 ? { kind, stepIndex: repeatedIndex } : null;
}
