import type { PlanDetails } from '../../domain/plans/plan';
import { commitMetadata, queueWrite, type WriteThunk } from '../writes';

export function addPlan(details: PlanDetails): WriteThunk {
    return queueWrite('Plan not saved', (dispatch, _getState, { createId }) =>
        dispatch(commitMetadata((tables) => tables.plans.insert([{ ...details, id: createId() }])))
    );
}

export function updatePlan(planId: string, details: PlanDetails): WriteThunk {
    return queueWrite(
        'Plan not saved',
        commitMetadata((tables) => tables.plans.update(planId, details))
    );
}

export function deletePlan(planId: string): WriteThunk {
    return queueWrite(
        'Plan not deleted',
        commitMetadata((tables) => tables.plans.remove(planId))
    );
}
