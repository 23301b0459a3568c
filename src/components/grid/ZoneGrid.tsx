import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { Polygon, Svg } from 'react-native-svg';
import { GRID_SIZE, ZONE_CELLS, ZONES, type Zone } from '../../domain/zones';
import { createThemedStyles, RADIUS, SPACE, useColors } from '../../styles/theme';
import { AppText } from '../common';

interface ZoneGridProps {
    /** The result fills the cell. */
    renderCell: (zone: Zone) => ReactNode;
    /** Must give the grid a height. */
    style: StyleProp<ViewStyle>;
    /** Shown in the empty top left corner. */
    caption?: string;
    testID?: string;
}

const toPercent = (cellCount: number): DimensionValue => `${(cellCount * 100) / GRID_SIZE}%`;

/** The 12 cells, the frame of the strike zone and home plate. */
export function ZoneGrid({ renderCell, style, caption = 'Catcher’s view', testID }: ZoneGridProps) {
    const styles = useStyles();
    const colors = useColors();
    return (
        <View style={[styles.panel, style]} testID={testID}>
            <View style={styles.cells}>
                <AppText variant="tiny" isMuted fitsBox numberOfLines={2} style={styles.caption}>
                    {caption}
                </AppText>
                {ZONES.map((zone) => {
                    const { row, column } = ZONE_CELLS[zone];
                    return (
                        <View key={zone} style={[styles.cell, { top: toPercent(row), left: toPercent(column) }]}>
                            {renderCell(zone)}
                        </View>
                    );
                })}
                <View style={styles.frame}>
                    <View style={styles.frameLining} />
                </View>
            </View>
            <View style={styles.plate} aria-hidden>
                <Svg width="100%" height="100%" viewBox="0 0 160 14" preserveAspectRatio="none">
                    <Polygon
                        points="6,1 154,1 159,6 80,13 1,6"
                        fill={colors.ballCell}
                        stroke={colors.zoneFrame}
                        strokeWidth={1.2}
                    />
                </Svg>
            </View>
        </View>
    );
}

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        panel: { gap: 2, padding: SPACE.xs, borderRadius: RADIUS.panel, backgroundColor: colors.zonePanel },
        cells: { flex: 1 },
        caption: { width: toPercent(1), padding: 2 },
        cell: { position: 'absolute', width: toPercent(1), height: toPercent(1) },
        frame: {
            position: 'absolute',
            top: toPercent(1),
            left: toPercent(1),
            width: toPercent(2),
            height: toPercent(2),
            borderWidth: 3,
            borderColor: colors.zoneFrame,
            pointerEvents: 'none',
        },
        // Separates the frame from the darkest heat shade.
        frameLining: { flex: 1, borderWidth: 1.5, borderColor: colors.ballCell },
        plate: { width: toPercent(2), height: 14, alignSelf: 'center' },
    })
);
