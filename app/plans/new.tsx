import { PlanFormScreen } from '../../src/components/plans';

export default function NewPlanRoute() {
    return <PlanFormScreen mode="new" />;
}
