import type { AppState } from './appState';
import type { WorkloadEntry } from './armCare/workload';
import type { Pitch } from './pitch';
import type { Pitcher } from './pitcher';
import type { Plan } from './plans/plan';
import type { Session } from './session';
import type { SessionEvent } from './sessionEvent';
import type { Settings } from './settings';

/** The stored data that does not grow with each pitch. */
export interface Metadata {
    pitchers: Pitcher[];
    sessions: Session[];
    workload: WorkloadEntry[];
    plans: Plan[];
    settings: Settings;
    appState: AppState;
}

/** Everything that the app stores. */
export interface AppData extends Metadata {
    pitches: Pitch[];
    events: SessionEvent[];
}
