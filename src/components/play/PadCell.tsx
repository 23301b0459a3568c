import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { joinDetails } from '../../domain/format';
import { getResult } from '../../domain/pitch';
import { describeZone, type Zone } from '../../domain/zones';
import { selectLastPitch } from '../../state/charting/chartingSelectors';
import { flashEnded } from '../../state/charting/chartingSlice';
import { recordPitch } from '../../state/charting/chartingThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { createThemedStyles, RADIUS, SPACE, useColors } from '../../styles/theme';
import { AppText } from '../common';
import { useCellStyle } from '../grid';

// The flash is a change of colour without motion, so it also shows with reduced motion.
const FLASH_DURATION_MS = 450;

interface PadCellProps {
    zone: Zone;
}

export function PadCell({ zone }: PadCellProps) {
    const styles = useStyles();
    const colors = useColors();
    const cellStyle = useCellStyle(zone);
    const dispatch = useAppDispatch();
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
            aria-label={joinDetails(describeZone(zone), lastPitch && `last pitch #${lastPitch.seq}`)}
            android_disableSound
            onPress={() => dispatch(recordPitch(zone))}
            style={({ pressed }) => [cellStyle, pressed && styles.pressed, flash && { backgroundColor: colors[flash.result] }]}
            testID={`pad-${zone}`}
        >
            {lastPitch ? (
                <View style={[styles.marker, { backgroundColor: colors[getResult(lastPitch)] }]} testID="last-pitch-marker">
                    <AppText variant="smallLabel" color={colors.onFill} fitsBox>{`#${lastPitch.seq}`}</AppText>
                </View>
            ) : (
                <AppText color={flash ? colors.onFill : colors.mutedText} fitsBox style={styles.number}>
                    {zone}
                </AppText>
            )}
        </Pressable>
    );
}

// Children take no touches: if the touched child unmounted between press and release, the press would be lost.
const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        pressed: { backgroundColor: colors.outline },
        number: { pointerEvents: 'none', userSelect: 'none' },
        marker: {
            minWidth: 40,
            height: 40,
            alignItems: 'center',
            justifyContent: 'center',
            paddingHorizontal: SPACE.xs,
            borderRadius: RADIUS.pill,
            borderWidth: 2,
            borderColor: colors.onFill,
            pointerEvents: 'none',
        },
    })
);
