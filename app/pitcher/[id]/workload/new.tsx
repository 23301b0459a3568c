export { WorkloadFormScreen as default } from '../../../../src/components/armCare';
