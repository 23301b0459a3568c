import { StyleSheet, View } from 'react-native';
import { RADIUS, useColors } from '../../styles/theme';

interface BarProps {
    /** 0 to 1. */
    fraction: number;
    color?: string;
}

export function Bar({ fraction, color }: BarProps) {
    const colors = useColors();
    return (
        <View style={[styles.bar, { backgroundColor: colors.divider }]}>
            <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: color ?? colors.selected }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { height: 6, borderRadius: RADIUS.bar },
});
