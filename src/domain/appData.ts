import type { AppState } from './appState';
import type { Pitch } from './pitch';
import type { Pitcher } from './pitcher';
import type { Session } from './session';
import type { Settings } from './settings';

/** The stored data that does not grow with each pitch. */
export interface Metadata {
    pitchers: Pitcher[];
    sessions: Session[];
    settings: Settings;
    appState: AppState;
}

/** Everything that the app stores. */
export interface AppData extends Metadata {
    pitches: Pitch[];
}
