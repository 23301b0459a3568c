import type { PitchResult } from '../../domain/pitch';

export type HapticPattern = PitchResult | 'limit';

export interface Haptics {
    play(pattern: HapticPattern): Promise<void>;
}
