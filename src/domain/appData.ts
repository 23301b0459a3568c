import type { AppState } from './appState';
import type { Pitch } from './pitch';
import type { Pitcher } from './pitcher';
import type { Session } from './session';

/** The stored data that does not grow with each pitch. */
export interface Metadata {
    pitchers: Pitcher[];
    sessions: Session[];
    appState: AppState;
}

/** Everything that the app stores. */
export interface AppData extends Metadata {
    pitches: Pitch[];
}
