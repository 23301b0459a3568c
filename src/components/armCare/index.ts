export { AvailabilityChip } from './AvailabilityChip';
export { WorkloadCard } from './WorkloadCard';
export { WorkloadFormScreen } from './WorkloadFormScreen';
export { WorkloadScreen } from './WorkloadScreen';
