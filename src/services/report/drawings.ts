import type { DailyWorkload } from '../../domain/armCare/workload';
import { formatMonthDay } from '../../domain/calendar';
import type { Pitch } from '../../domain/pitch';
import { SESSION_KIND_NAMES } from '../../domain/session';
import { computeHeatMap, type HeatCell } from '../../domain/statistics/heatMap';
import type { TrendPoint } from '../../domain/statistics/progress';
import { ZONE_CELLS, ZONES } from '../../domain/zones';
import { LIGHT_COLORS } from '../../styles/palette';
import { buildMarkup, type Markup } from './markup';

const CELL_SIDE = 50;
const CHART = { width: 700, baselineY: 100, maxBarHeight: 84 };

function drawHeatCell({ zone, count, percent, level }: HeatCell, showsPercent: boolean): Markup {
    const { row, column } = ZONE_CELLS[zone];
    const shade = LIGHT_COLORS.heat[level];
    return buildMarkup`<g transform="translate(${column * CELL_SIDE} ${row * CELL_SIDE})" fill="${shade?.text}" text-anchor="middle">
        <rect width="${CELL_SIDE}" height="${CELL_SIDE}" fill="${shade?.fill}" stroke="${LIGHT_COLORS.zoneLine}"/>
        <text x="25" y="${showsPercent ? 25 : 31}" font-size="17" font-weight="bold">${count}</text>
        ${showsPercent && buildMarkup`<text x="25" y="39" font-size="10.5">${percent}</text>`}
    </g>`;
}

export function drawHeatGrid(pitches: readonly Pitch[], size: 'large' | 'small'): Markup {
    const { getCell } = computeHeatMap(pitches);
    return buildMarkup`<svg viewBox="-1 -1 202 216" width="${size === 'large' ? 170 : 106}">
        ${ZONES.map((zone) => drawHeatCell(getCell(zone), size === 'large'))}
        <g fill="none" stroke="${LIGHT_COLORS.zoneFrame}">
            <rect x="50" y="50" width="100" height="100" stroke="${LIGHT_COLORS.surface}" stroke-width="6"/>
            <rect x="50" y="50" width="100" height="100" stroke-width="3"/>
            <polygon points="54,203 146,203 150,207 100,214 50,207"/>
        </g>
    </svg>`;
}

interface ChartColumn {
    label: string;
    /** Filled for a game and hollow for a bullpen, which survives black and white. `fraction` is 0 to 1. */
    bars: { fraction: number; text: string | number; isGame: boolean }[];
}

function drawBarChart(columns: ChartColumn[], barWidth: number): Markup {
    const groups = columns.map(({ label, bars }, columnIndex) => {
        const shapes = bars.map(({ fraction, text, isGame }, barIndex) => {
            const x = (barIndex - bars.length / 2) * (barWidth + 2) + 1;
            const height = fraction * CHART.maxBarHeight;
            return buildMarkup`<rect x="${x}" y="${-height}" width="${barWidth}" height="${height}"
                    fill="${isGame ? LIGHT_COLORS.primary : 'none'}" stroke="${LIGHT_COLORS.primary}"/>
                <text x="${x + barWidth / 2}" y="${-height - 4}" font-weight="bold">${text}</text>`;
        });
        const centerX = ((columnIndex + 0.5) * CHART.width) / columns.length;
        return buildMarkup`<g transform="translate(${centerX} ${CHART.baselineY})">${shapes}<text y="14">${label}</text></g>`;
    });
    return buildMarkup`<svg viewBox="0 0 ${CHART.width} 122" font-size="11" text-anchor="middle">
        <path d="M0 ${CHART.baselineY}H${CHART.width}" stroke="${LIGHT_COLORS.zoneLine}"/>${groups}
    </svg>`;
}

export function drawTrend(points: readonly TrendPoint[]): Markup {
    const columns = points.map(({ session, strikeRate, strikePercent }) => ({
        label: `${SESSION_KIND_NAMES[session.kind]}, ${formatMonthDay(session.date)}`,
        bars: [{ fraction: strikeRate, text: strikePercent, isGame: session.kind === 'game' }],
    }));
    return drawBarChart(columns, 44);
}

export function drawWorkload(days: readonly DailyWorkload[]): Markup {
    const maxPitchCount = Math.max(...days.flatMap((day) => [day.gamePitchCount, day.bullpenPitchCount]));
    const toBars = (pitchCount: number, isGame: boolean) =>
        pitchCount > 0 ? [{ fraction: pitchCount / maxPitchCount, text: pitchCount, isGame }] : [];
    const columns = days.map((day) => ({
        label: formatMonthDay(day.date),
        bars: [...toBars(day.gamePitchCount, true), ...toBars(day.bullpenPitchCount, false)],
    }));
    return drawBarChart(columns, 20);
}
