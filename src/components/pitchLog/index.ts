export { PitchLogScreen } from './PitchLogScreen';
