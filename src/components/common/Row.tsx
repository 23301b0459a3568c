import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../../styles/theme';

interface RowProps extends ViewProps {
    wraps?: boolean;
}

export function Row({ wraps, style, ...viewProps }: RowProps) {
    return <View {...viewProps} style={[styles.row, wraps && styles.wrap, style]} />;
}

/** Takes the space that its siblings leave. */
export function Fill({ style, ...viewProps }: ViewProps) {
    return <View {...viewProps} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
    wrap: { flexWrap: 'wrap' },
    fill: { flex: 1 },
});
