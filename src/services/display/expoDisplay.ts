import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { unlockAsync } from 'expo-screen-orientation';
import { hide } from 'expo-splash-screen';
import type { Display } from './display';

// Development builds hold the default tag permanently.
const KEEP_AWAKE_TAG = 'mittmark-charting';

export const expoDisplay: Display = {
    setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG)),
    allowRotation: unlockAsync,
    hideSplashScreen: hide,
};
