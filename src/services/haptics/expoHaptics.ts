import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { HapticPattern, Haptics } from './haptics';

// The patterns differ in their number of pulses, which is easier to feel than a difference in strength.
const PATTERNS: Record<HapticPattern, () => Promise<void>> = {
    strike: () => impactAsync(ImpactFeedbackStyle.Heavy),
    ball: () => notificationAsync(NotificationFeedbackType.Warning),
    limit: () => notificationAsync(NotificationFeedbackType.Error),
};

export const expoHaptics: Haptics = { play: (pattern) => PATTERNS[pattern]() };
