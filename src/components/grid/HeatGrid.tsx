import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPitchCount } from '../../domain/format';
import type { Pitch } from '../../domain/pitch';
import { computeHeatMap, type HeatCell } from '../../domain/statistics/heatMap';
import { describeZone, type Zone } from '../../domain/zones';
import { SPACE, useColors } from '../../styles/theme';
import { AppText, Row } from '../common';
import { useCellStyle } from './cellStyles';
import { Mitt } from './Mitt';
import { ZoneGrid } from './ZoneGrid';

interface HeatGridProps {
    pitches: readonly Pitch[];
    /** Figures get the ids `<prefix>-<zone>-count` and `<prefix>-<zone>-pct`. */
    testIDPrefix: string;
    /** Takes the available height instead of staying about square. */
    fillsHeight?: boolean;
    target?: Zone | null;
}

export function HeatGrid({ pitches, testIDPrefix, fillsHeight, target }: HeatGridProps) {
    const colors = useColors();
    const { getCell, maxPercent } = computeHeatMap(pitches);
    return (
        <View style={[styles.container, fillsHeight && styles.fill]}>
            <ZoneGrid
                style={fillsHeight ? styles.fill : styles.square}
                renderCell={(zone) => (
                    <HeatGridCell {...getCell(zone)} isTarget={zone === target} testID={`${testIDPrefix}-${zone}`} />
                )}
            />
            <Row wraps accessible style={styles.legend}>
                <AppText variant="caption" isMuted>
                    Share of pitches: 0%
                </AppText>
                <View style={[styles.scale, { borderColor: colors.zoneLine }]}>
                    {colors.heat.map(({ fill }) => (
                        <View key={fill} style={[styles.swatch, { backgroundColor: fill }]} />
                    ))}
                </View>
                <AppText variant="caption" isMuted>
                    {maxPercent}
                </AppText>
            </Row>
        </View>
    );
}

interface HeatGridCellProps extends HeatCell {
    isTarget: boolean;
    testID: string;
}

const HeatGridCell = memo(function HeatGridCell({ zone, count, percent, level, isTarget, testID }: HeatGridCellProps) {
    const shade = useColors().heat[level];
    const cellStyle = useCellStyle(zone);
    const label = `${describeZone(zone)}: ${formatPitchCount(count)}, ${percent}`;
    return (
        <View accessible role="img" aria-label={label} style={[cellStyle, { backgroundColor: shade?.fill }]}>
            {isTarget && <Mitt size={20} style={styles.mitt} />}
            <AppText variant="title" color={shade?.text} fitsBox testID={`${testID}-count`}>
                {count}
            </AppText>
            <AppText variant="caption" color={shade?.text} fitsBox testID={`${testID}-pct`}>
                {percent}
            </AppText>
        </View>
    );
});

const styles = StyleSheet.create({
    container: { gap: SPACE.sm },
    fill: { flex: 1, maxHeight: 420 },
    square: { width: '100%', aspectRatio: 1.08 },
    mitt: { position: 'absolute', top: 5, left: 5 },
    legend: { justifyContent: 'center' },
    scale: { flexDirection: 'row', borderWidth: 1 },
    swatch: { width: 18, height: 12 },
});
