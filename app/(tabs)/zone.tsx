export { ZoneScreen as default } from '../../src/components/zone';
