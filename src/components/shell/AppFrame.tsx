import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import type { Appearance } from '../../domain/settings';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { DARK_THEME, LIGHT_THEME } from '../../styles/theme';
import { ConfirmationProvider } from './ConfirmationProvider';
import { DeviceSizeProvider } from './DeviceSizeProvider';
import { ModalFocusProvider } from './ModalFocusProvider';
import { RepeatTapBlocker } from './RepeatTapBlocker';

interface AppFrameProps {
    appearance?: Appearance;
    children: ReactNode;
}

/** The providers that need no stored data, so that error screens can use them too. */
export function AppFrame({ appearance = 'system', children }: AppFrameProps) {
    const systemScheme = useColorScheme();
    const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
    const isMotionReduced = useIsMotionReduced();
    const theme = useMemo(
        () => ({ ...(isDark ? DARK_THEME : LIGHT_THEME), animation: { scale: isMotionReduced ? 0 : 1 } }),
        [isDark, isMotionReduced]
    );
    const navigationTheme = useMemo(
        () => ({ ...DefaultTheme, dark: theme.dark, colors: { ...DefaultTheme.colors, background: theme.colors.background } }),
        [theme]
    );

    return (
        <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
            <StatusBar style="light" />
            <RepeatTapBlocker>
                <PaperProvider theme={theme}>
                    <ThemeProvider value={navigationTheme}>
                        <ModalFocusProvider>
                            <ConfirmationProvider>
                                <DeviceSizeProvider>{children}</DeviceSizeProvider>
                            </ConfirmationProvider>
                        </ModalFocusProvider>
                    </ThemeProvider>
                </PaperProvider>
            </RepeatTapBlocker>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1 },
});
