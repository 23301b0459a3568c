import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../../hooks/useServices';
import { runBestEffort } from '../../services/bestEffort';
import { useStaleSessionPrompt } from './useStaleSessionPrompt';

/** A component instead of a hook, so that a change of focus does not re-render Play Ball. */
export function LiveSessionEffects() {
    const { sound, display } = useServices();
    const isFocused = useIsFocused();

    useEffect(() => runBestEffort(sound.preload), [sound]);
    useStaleSessionPrompt(isFocused);

    useEffect(() => {
        if (!isFocused) return;
        runBestEffort(() => display.setKeepAwake(true));
        return () => runBestEffort(() => display.setKeepAwake(false));
    }, [isFocused, display]);

    return null;
}
