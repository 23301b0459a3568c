export { useCellStyle } from './cellStyles';
export { HeatGrid } from './HeatGrid';
export { ZoneGrid } from './ZoneGrid';
