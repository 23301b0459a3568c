import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useSinglePress } from '../../hooks/useSinglePress';
import { RADIUS, SIZE, SPACE, useColors } from '../../styles/theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

export interface ActionButtonProps {
    text: string;
    /** A second, smaller line. */
    caption?: string;
    onPress: () => unknown;
    /** `main` is the tall filled button of a screen's main action. */
    mode?: 'main' | 'filled' | 'outlined' | 'text';
    icon?: IconName;
    isDestructive?: boolean;
    isDisabled?: boolean;
    style?: StyleProp<ViewStyle>;
    testID?: string;
}

/** Built on Paper's ripple instead of its Button, which truncates its text to one line at large text sizes. */
export function ActionButton({
    text,
    caption,
    onPress,
    mode = 'main',
    icon,
    isDestructive,
    isDisabled,
    style,
    testID,
}: ActionButtonProps) {
    const colors = useColors();
    const handlePress = useSinglePress(onPress);
    const accent = isDestructive ? colors.dangerText : colors.primary;
    const filledColors = isDisabled ? { fill: colors.divider, text: colors.mutedText } : { fill: accent, text: colors.onPrimary };
    const unfilledColors = { fill: 'transparent', text: isDisabled ? colors.fieldOutline : accent };
    const buttonColors = mode === 'main' || mode === 'filled' ? filledColors : unfilledColors;

    return (
        <TouchableRipple
            role="button"
            borderless
            disabled={isDisabled}
            onPress={handlePress}
            style={[styles.button, styles[mode], { backgroundColor: buttonColors.fill, borderColor: colors.outline }, style]}
            testID={testID}
        >
            <>
                {icon && <AppIcon name={icon} color={buttonColors.text} size={20} />}
                <View style={styles.label}>
                    <AppText variant="label" color={buttonColors.text} isCentered>
                        {text}
                    </AppText>
                    {caption !== undefined && (
                        <AppText variant="caption" color={buttonColors.text} isCentered>
                            {caption}
                        </AppText>
                    )}
                </View>
            </>
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: SIZE.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.sm,
        paddingVertical: SPACE.xs,
        paddingHorizontal: SPACE.lg,
        borderRadius: RADIUS.pill,
    },
    main: { minHeight: SIZE.mainButton, paddingHorizontal: SPACE.xl },
    filled: { paddingHorizontal: SPACE.xl },
    outlined: { borderWidth: 1 },
    text: { paddingHorizontal: SPACE.md },
    label: { flexShrink: 1 },
});
