import { Stack } from 'expo-router';
import { AppFrame } from './AppFrame';
import { ToastHost } from './ToastHost';

export function AppStack() {
    return (
        <AppFrame>
            <Stack screenOptions={{ headerShown: false }}>
                <Stack.Screen name="index" />
                <Stack.Screen name="(tabs)" options={{ animation: 'none' }} />
            </Stack>
            <ToastHost />
        </AppFrame>
    );
}
