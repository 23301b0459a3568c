import type { AppData } from '../../domain/appData';
import type { RootState } from '../store';

/** The stored data as the screens know it. */
export function selectAppData({ pitchers, sessions, pitches, events, workload, plans, settings, appState }: RootState): AppData {
    return {
        pitchers,
        sessions,
        workload,
        plans,
        settings,
        appState,
        pitches: Object.values(pitches).flat(),
        events: Object.values(events).flat(),
    };
}
