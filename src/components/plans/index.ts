export { PlanFormScreen } from './PlanFormScreen';
export { PlanSettings } from './PlanSettings';
export { PlansScreen } from './PlansScreen';
