export { useCellStyle } from './cellStyles';
export { HeatGrid } from './HeatGrid';
export { MiniGrid } from './MiniGrid';
export { Mitt } from './Mitt';
export { ZoneGrid } from './ZoneGrid';
export { ZonePicker } from './ZonePicker';
