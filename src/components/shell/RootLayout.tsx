import { Stack, usePathname } from 'expo-router';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { useAppSelector } from '../../state/hooks';
import { AppFrame } from './AppFrame';
import { HideSplashScreen } from './HideSplashScreen';
import { ToastHost } from './ToastHost';

export function RootLayout() {
    const appearance = useAppSelector((state) => state.settings.appearance);
    const animation = useIsMotionReduced() ? 'none' : 'default';
    return (
        <AppFrame appearance={appearance}>
            <Stack screenOptions={{ headerShown: false, animation }}>
                <Stack.Screen name="index" />
                <Stack.Screen name="(tabs)" options={{ animation: 'none' }} />
            </Stack>
            <ToastHost />
            <HideSplashAfterRedirect />
        </AppFrame>
    );
}

function HideSplashAfterRedirect() {
    return usePathname() === '/' ? null : <HideSplashScreen />;
}
