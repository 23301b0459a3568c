import { useFonts } from 'expo-font';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { openStore } from '../../state/openStore';
import type { AppStore } from '../../state/store';
import { FONT_SOURCES } from '../../styles/fonts';
import { AppFrame } from './AppFrame';
import { DatabaseErrorScreen } from './DatabaseErrorScreen';
import { HideSplashScreen } from './HideSplashScreen';

type LaunchState = { status: 'opening' } | { status: 'ready'; store: AppStore } | { status: 'failed'; error: unknown };

interface StoreProviderProps {
    children: ReactNode;
}

/**
 * Renders nothing, which leaves the splash screen up, until the fonts and the database have loaded or failed.
 * It sits above the router's error boundary, so a retry after a crash keeps the one connection and its queue.
 */
export function StoreProvider({ children }: StoreProviderProps) {
    const services = useServices();
    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
    const [launch, setLaunch] = useState<LaunchState>({ status: 'opening' });

    const openDatabase = useCallback(
        () =>
            openStore(services).then(
                (store) => setLaunch({ status: 'ready', store }),
                (error: unknown) => setLaunch({ status: 'failed', error })
            ),
        [services]
    );
    useEffect(() => void openDatabase(), [openDatabase]);

    const areFontsSettled = areFontsLoaded || fontError !== null;
    if (!areFontsSettled || launch.status === 'opening') return null;
    if (launch.status === 'ready') return <Provider store={launch.store}>{children}</Provider>;
    return (
        <AppFrame>
            <HideSplashScreen />
            <DatabaseErrorScreen onRetry={openDatabase} />
        </AppFrame>
    );
}
