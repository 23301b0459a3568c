import { useEffect } from 'react';
import { useServices } from '../../hooks/useServices';
import { runBestEffort } from '../../services/bestEffort';

/** Hides the splash screen when it mounts. Render it together with the first real screen. */
export function HideSplashScreen() {
    const { display } = useServices();
    useEffect(() => runBestEffort(display.hideSplashScreen), [display]);
    return null;
}
