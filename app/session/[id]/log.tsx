export { PitchLogScreen as default } from '../../../src/components/pitchLog';
