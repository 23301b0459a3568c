import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { SIZE } from '../../styles/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** A pressable area of at least the minimum touch target, which dims while pressed. */
export function Touchable({ style, ...pressableProps }: TouchableProps) {
    return (
        <Pressable
            role="button"
            {...pressableProps}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed, pressableProps.disabled && styles.disabled]}
        />
    );
}

const styles = StyleSheet.create({
    target: { minHeight: SIZE.touchTarget, minWidth: SIZE.touchTarget },
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.45 },
});
