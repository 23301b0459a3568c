import { memo } from 'react';
import { Path, Rect, Svg } from 'react-native-svg';
import { GRID_SIZE, ZONE_CELLS, ZONES, type Zone } from '../../domain/zones';
import { useColors } from '../../styles/theme';

const SIDE = 36;

const drawCell = (zone: Zone) => `M${ZONE_CELLS[zone].column + 0.06} ${ZONE_CELLS[zone].row + 0.06}h.88v.88h-.88z`;
const ALL_CELLS_PATH = ZONES.map(drawCell).join('');

interface MiniGridProps {
    zone: Zone;
    color: string;
}

/** An icon-sized grid with one cell marked. */
export const MiniGrid = memo(function MiniGrid({ zone, color }: MiniGridProps) {
    const colors = useColors();
    return (
        <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${GRID_SIZE} ${GRID_SIZE}`}>
            <Path d={ALL_CELLS_PATH} fill={colors.strongTint} />
            <Path d={drawCell(zone)} fill={color} />
            <Rect x={1} y={1} width={2} height={2} fill="none" stroke={colors.primary} strokeWidth={0.12} />
        </Svg>
    );
});
