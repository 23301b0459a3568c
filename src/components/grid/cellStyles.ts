import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { isInStrikeZone, type Zone } from '../../domain/zones';
import { createThemedStyles } from '../../styles/theme';

export function useCellStyle(zone: Zone): StyleProp<ViewStyle> {
    const styles = useStyles();
    return [styles.cell, isInStrikeZone(zone) && styles.strikeCell];
}

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        cell: {
            flex: 1,
            alignItems: 'center',
            justifyContent: 'center',
            borderWidth: 0.5,
            borderColor: colors.zoneLine,
            backgroundColor: colors.ballCell,
        },
        strikeCell: { backgroundColor: colors.strikeCell },
    })
);
