import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { joinDetails } from '../../domain/format';
import { getResult } from '../../domain/pitch';
import { describeZone, type Zone } from '../../domain/zones';
import { selectLastPitch, selectTarget } from '../../state/charting/chartingSelectors';
import { flashEnded } from '../../state/charting/chartingSlice';
import { pressCell } from '../../state/charting/chartingThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { createThemedStyles, RADIUS, SPACE, useColors } from '../../styles/theme';
import { AppText } from '../common';
import { Mitt, useCellStyle } from '../grid';

// The flash is a change of colour without motion, so it also shows with reduced motion.
const FLASH_DURATION_MS = 450;

interface PadCellProps {
    zone: Zone;
    isChoosingTarget: boolean;
}

export function PadCell({ zone, isChoosingTarget }: PadCellProps) {
    const styles = useStyles();
    const colors = useColors();
    const cellStyle = useCellStyle(zone);
    const dispatch = useAppDispatch();
    const isTarget = useAppSelector((state) => selectTarget(state) === zone);
    const flash = useAppSelector(({ charting }) => (charting.flash?.zone === zone ? charting.flash : null));
    const lastPitch = useAppSelector((state) => {
        const pitch = selectLastPitch(state);
        return pitch?.zone === zone ? pitch : null;
    });

    useEffect(() => {
        if (!flash) return;
        const timer = setTimeout(() => dispatch(flashEnded()), FLASH_DURATION_MS);
        return () => clearTimeout(timer);
    }, [flash, dispatch]);

    return (
        <Pressable
            role="button"
            aria-label={joinDetails(
                isChoosingTarget && 'Set target',
                describeZone(zone),
                isTarget && 'target',
                lastPitch && `last pitch #${lastPitch.seq}`
            )}
            android_disableSound
            onPress={() => dispatch(pressCell(zone))}
            style={({ pressed }) => [
                cellStyle,
                isChoosingTarget && styles.targetChoice,
                isTarget && styles.target,
                pressed && styles.pressed,
                flash && { backgroundColor: colors[flash.result] },
            ]}
            testID={`pad-${zone}`}
        >
            <View collapsable={false} style={styles.content}>
                {isTarget && <Mitt size={36} testID="target-mitt" />}
                {lastPitch && (
                    <View style={[styles.marker, { backgroundColor: colors[getResult(lastPitch)] }]} testID="last-pitch-marker">
                        <AppText variant="smallLabel" color={colors.onFill} fitsBox>{`#${lastPitch.seq}`}</AppText>
                    </View>
                )}
                {!lastPitch && !isTarget && (
                    <AppText color={flash ? colors.onFill : colors.mutedText} fitsBox>
                        {zone}
                    </AppText>
                )}
            </View>
        </Pressable>
    );
}

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        targetChoice: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.warningText },
        target: { backgroundColor: colors.warningTint },
        pressed: { backgroundColor: colors.outline },
        // Takes no touches: if a touched child unmounted between press and release, the press would be lost.
        content: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'none' },
        marker: {
            minWidth: 40,
            height: 40,
            alignItems: 'center',
            justifyContent: 'center',
            paddingHorizontal: SPACE.xs,
            borderRadius: RADIUS.pill,
            borderWidth: 2,
            borderColor: colors.onFill,
        },
    })
);
