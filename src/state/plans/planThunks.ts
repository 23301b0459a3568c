import type { PlanDetails } from '../../domain/plans/plan';
import { queueMetadataWrite, type WriteThunk } from '../writes';

export function addPlan(details: PlanDetails): WriteThunk {
    return queueMetadataWrite('Plan not saved', (tables, { createId }) => tables.plans.insert([{ ...details, id: createId() }]));
}

export function updatePlan(planId: string, details: PlanDetails): WriteThunk {
    return queueMetadataWrite('Plan not saved', (tables) => tables.plans.update(planId, details));
}

export function deletePlan(planId: string): WriteThunk {
    return queueMetadataWrite('Plan not deleted', (tables) => tables.plans.remove(planId));
}
