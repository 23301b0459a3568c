import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';

export const FONTS = { regular: 'IBMPlexSans-Regular', semibold: 'IBMPlexSans-SemiBold' };

export const FONT_SOURCES = {
    [FONTS.regular]: IBMPlexSans_400Regular,
    [FONTS.semibold]: IBMPlexSans_600SemiBold,
    // The icon set would otherwise load this on first use, after the splash screen has gone.
    MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf') as number,
};
