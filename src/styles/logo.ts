import { isInStrikeZone, ZONE_CELLS, ZONES } from '../domain/zones';

const CELL_STEP = 25;
const CELL_SIDE = 22;
const MARKED_ZONE = 4;

/** The logo in a 100 × 100 box: the 12-cell grid, with one cell rounded into a ball. */
export const LOGO_CELLS = ZONES.map((zone) => ({
    zone,
    isBall: zone === MARKED_ZONE,
    rect: {
        x: ZONE_CELLS[zone].column * CELL_STEP + (CELL_STEP - CELL_SIDE) / 2,
        y: ZONE_CELLS[zone].row * CELL_STEP + (CELL_STEP - CELL_SIDE) / 2,
        width: CELL_SIDE,
        height: CELL_SIDE,
        rx: zone === MARKED_ZONE ? CELL_SIDE / 2 : 3.5,
        opacity: isInStrikeZone(zone) ? 1 : 0.32,
    },
}));
