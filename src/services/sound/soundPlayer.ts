import type { PitchResult } from '../../domain/pitch';

export interface SoundPlayer {
    /** Loads the sounds, so that the first pitch is not late. */
    preload(): Promise<void>;
    play(result: PitchResult): Promise<void>;
}
