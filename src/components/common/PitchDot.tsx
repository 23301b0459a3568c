import { StyleSheet, View } from 'react-native';
import type { PitchType } from '../../domain/pitchTypes';
import { PITCH_COLORS, RADIUS } from '../../styles/theme';

interface PitchDotProps {
    type: PitchType;
}

export function PitchDot({ type }: PitchDotProps) {
    return <View style={[styles.dot, { backgroundColor: PITCH_COLORS[type] }]} />;
}

const styles = StyleSheet.create({
    dot: { width: 9, height: 9, borderRadius: RADIUS.pill },
});
