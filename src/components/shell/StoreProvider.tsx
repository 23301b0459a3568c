import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { openStore, type OpenResult } from '../../state/openStore';
import { FONT_SOURCES } from '../../styles/fonts';
import { AppFrame } from './AppFrame';
import { DatabaseErrorScreen } from './DatabaseErrorScreen';
import { HideSplashScreen } from './HideSplashScreen';

interface StoreProviderProps {
    children: ReactNode;
}

/**
 * Renders nothing, which leaves the splash screen up, until the fonts and the database have loaded or failed.
 * It sits above the router's error boundary, so a retry after a crash keeps the one connection and its queue.
 */
export function StoreProvider({ children }: StoreProviderProps) {
    const services = useServices();
    const [result, setResult] = useState<OpenResult>();
    useEffect(() => void openStore(services).then(setResult), [services]);
    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

    const areFontsSettled = areFontsLoaded || fontError !== null;
    if (!areFontsSettled || !result) return null;
    if ('store' in result) return <Provider store={result.store}>{children}</Provider>;
    return (
        <AppFrame>
            <HideSplashScreen />
            <DatabaseErrorScreen failure={result.failure} onResult={setResult} />
        </AppFrame>
    );
}
