import { PlanFormScreen } from '../../../src/components/plans';

export default function CopyPlanRoute() {
    return <PlanFormScreen mode="copy" />;
}
