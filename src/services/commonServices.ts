import { randomUUID } from 'expo-crypto';
import { AccessibilityInfo } from 'react-native';
import { viewShotCapture } from './capture/viewShotCapture';
import { expoDisplay } from './display/expoDisplay';
import { expoHaptics } from './haptics/expoHaptics';
import type { Services } from './services';
import { createExpoSoundPlayer } from './sound/expoSoundPlayer';

/** The services that every entry point uses unchanged. */
export function createCommonServices() {
    return {
        sound: createExpoSoundPlayer(),
        haptics: expoHaptics,
        display: expoDisplay,
        capture: viewShotCapture,
        announceText: (text: string) => AccessibilityInfo.announceForAccessibility(text),
        createId: randomUUID,
        getCurrentTime: () => new Date(),
    } satisfies Partial<Services>;
}
