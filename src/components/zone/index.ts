export { ZoneScreen } from './ZoneScreen';
