export { PitcherFormScreen } from './PitcherFormScreen';
export { PitchersScreen } from './PitchersScreen';
