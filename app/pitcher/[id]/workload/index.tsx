export { WorkloadScreen as default } from '../../../../src/components/armCare';
