import { PlanFormScreen } from '../../../src/components/plans';

export default function EditPlanRoute() {
    return <PlanFormScreen mode="edit" />;
}
