import type { PitchResult } from '../../domain/pitch';

export type HapticPattern = PitchResult;

export interface Haptics {
    play(pattern: HapticPattern): Promise<void>;
}
