import type { Hand } from './pitcher';

/**
 * The geometry of the grid, seen from behind the catcher:
 *
 *          5   6
 *     12   1   2   7
 *     11   3   4   8
 *         10   9
 */
export const ZONES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const;
export type Zone = (typeof ZONES)[number];

/** Cells per side of the grid. */
export const GRID_SIZE = 4;

export const ZONE_CELLS: Record<Zone, { row: number; column: number; name: string }> = {
    1: { row: 1, column: 1, name: 'upper left' },
    2: { row: 1, column: 2, name: 'upper right' },
    3: { row: 2, column: 1, name: 'lower left' },
    4: { row: 2, column: 2, name: 'lower right' },
    5: { row: 0, column: 1, name: 'high left' },
    6: { row: 0, column: 2, name: 'high right' },
    7: { row: 1, column: 3, name: 'wide upper right' },
    8: { row: 2, column: 3, name: 'wide lower right' },
    9: { row: 3, column: 2, name: 'low right' },
    10: { row: 3, column: 1, name: 'low left' },
    11: { row: 2, column: 0, name: 'wide lower left' },
    12: { row: 1, column: 0, name: 'wide upper left' },
};

export function isInStrikeZone(zone: Zone): boolean {
    return zone <= 4;
}

/** The distance between the centres of two cells, in cells. It is 1 exactly for cells that share an edge. */
export function getDistance(from: Zone, to: Zone): number {
    return Math.sqrt((ZONE_CELLS[from].row - ZONE_CELLS[to].row) ** 2 + (ZONE_CELLS[from].column - ZONE_CELLS[to].column) ** 2);
}

/** Converts between a pitcher's cell and the same cell for a right-hander, whose arm side is the left of the grid. */
export function mirrorForHand(zone: Zone, hand: Hand): Zone {
    if (hand === 'R') return zone;
    const { row, column } = ZONE_CELLS[zone];
    return ZONES.find((other) => ZONE_CELLS[other].row === row && ZONE_CELLS[other].column === GRID_SIZE - 1 - column) ?? zone;
}

/** Example: "Zone 9, low right, ball". */
export function describeZone(zone: Zone): string {
    return `Zone ${zone}, ${ZONE_CELLS[zone].name}, ${isInStrikeZone(zone) ? 'strike' : 'ball'}`;
}
