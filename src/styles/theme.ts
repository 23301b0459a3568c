import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { FONTS } from './fonts';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './palette';

export { PITCH_COLORS, SCOREBOARD } from './palette';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { bar: 3, panel: 8, card: 12, pill: 999 };
export const SIZE = { touchTarget: 44, mainButton: 52, header: 56, listRow: 84, maxColumnWidth: 640 };

export interface AppTheme extends MD3Theme {
    appColors: Colors;
}

/** Sets every Material role, so that none of Paper's default purple shows. */
function createMaterialColors(base: MD3Theme, colors: Colors): MD3Theme['colors'] {
    const { primary, onPrimary, strongTint, surface, text } = colors;
    return {
        ...base.colors,
        primary,
        onPrimary,
        primaryContainer: strongTint,
        onPrimaryContainer: text,
        secondary: primary,
        onSecondary: onPrimary,
        secondaryContainer: strongTint,
        onSecondaryContainer: text,
        tertiary: primary,
        onTertiary: onPrimary,
        tertiaryContainer: strongTint,
        onTertiaryContainer: text,
        error: colors.dangerText,
        onError: onPrimary,
        errorContainer: colors.dangerTint,
        onErrorContainer: colors.dangerText,
        background: colors.background,
        onBackground: text,
        surface,
        onSurface: text,
        surfaceVariant: colors.tint,
        onSurfaceVariant: colors.mutedText,
        surfaceDisabled: colors.divider,
        onSurfaceDisabled: colors.fieldOutline,
        outline: colors.fieldOutline,
        outlineVariant: colors.divider,
        inverseSurface: text,
        inverseOnSurface: surface,
        inversePrimary: strongTint,
        backdrop: colors.backdrop,
        elevation: { level0: 'transparent', level1: surface, level2: surface, level3: surface, level4: surface, level5: surface },
    };
}

function createTheme(base: MD3Theme, colors: Colors): AppTheme {
    // Each weight is its own family. A fontWeight other than normal would make Android fall back to the system font.
    const regularFonts = configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 } });
    const fonts = {
        ...regularFonts,
        labelLarge: { ...regularFonts.labelLarge, fontFamily: FONTS.semibold, fontSize: 15 },
        titleSmall: { ...regularFonts.titleSmall, fontFamily: FONTS.semibold },
    };
    return { ...base, fonts, colors: createMaterialColors(base, colors), appColors: colors };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS);

export function useColors(): Colors {
    return useTheme<AppTheme>().appColors;
}

/** Builds a style sheet once for each theme and returns a hook that picks the current one. */
export function createThemedStyles<Styles>(createStyles: (colors: Colors) => Styles): () => Styles {
    const lightStyles = createStyles(LIGHT_COLORS);
    const darkStyles = createStyles(DARK_COLORS);
    return function useStyles() {
        return useTheme().dark ? darkStyles : lightStyles;
    };
}
