import { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { FONTS } from '../../styles/fonts';
import { useColors } from '../../styles/theme';

interface AppTextProps extends TextProps {
    variant?: keyof typeof styles;
    color?: string;
    isMuted?: boolean;
    isCentered?: boolean;
    /** For a box of fixed size: with large system text, grows a little and then shrinks to fit instead of being cut off. */
    fitsBox?: boolean;
}

const FIT_PROPS: TextProps = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.2 };

export const AppText = memo(function AppText({
    variant = 'body',
    color,
    isMuted,
    isCentered,
    fitsBox,
    style,
    ...textProps
}: AppTextProps) {
    const colors = useColors();
    const textColor = color ?? (isMuted ? colors.mutedText : colors.text);
    return (
        <Text
            maxFontSizeMultiplier={2}
            {...(fitsBox && FIT_PROPS)}
            {...textProps}
            style={[styles[variant], isCentered && alignment.center, { color: textColor }, style]}
        />
    );
});

const alignment = StyleSheet.create({ center: { textAlign: 'center' } });

const styles = StyleSheet.create({
    display: { fontFamily: FONTS.semibold, fontSize: 28 },
    title: { fontFamily: FONTS.semibold, fontSize: 20 },
    heading: { fontFamily: FONTS.semibold, fontSize: 17 },
    label: { fontFamily: FONTS.semibold, fontSize: 15 },
    body: { fontFamily: FONTS.regular, fontSize: 15 },
    smallLabel: { fontFamily: FONTS.semibold, fontSize: 13 },
    caption: { fontFamily: FONTS.regular, fontSize: 13 },
    tiny: { fontFamily: FONTS.regular, fontSize: 11 },
});
