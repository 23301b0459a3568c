export { PitchersScreen as default } from '../../src/components/pitchers';
