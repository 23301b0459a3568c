export { PitcherFormScreen as default } from '../../src/components/pitchers';
