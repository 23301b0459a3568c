import type { AppState } from '../../domain/appState';
import type { WorkloadEntry } from '../../domain/armCare/workload';
import type { Pitch } from '../../domain/pitch';
import type { Pitcher } from '../../domain/pitcher';
import type { Plan } from '../../domain/plans/plan';
import type { Session } from '../../domain/session';
import type { SessionEvent } from '../../domain/sessionEvent';
import type { Settings } from '../../domain/settings';
import type { TableDefinition } from './table';

export const PITCHERS: TableDefinition<Pitcher> = {
    name: 'pitchers',
    columns: {
        id: 'scalar',
        name: 'scalar',
        throws: 'scalar',
        sport: 'scalar',
        level: 'scalar',
        notes: 'scalar',
        pitchLabels: 'json',
        createdAt: 'scalar',
    },
};

export const SESSIONS: TableDefinition<Session> = {
    name: 'sessions',
    columns: {
        id: 'scalar',
        pitcherId: 'scalar',
        kind: 'scalar',
        comment: 'scalar',
        date: 'scalar',
        status: 'scalar',
        startedAt: 'scalar',
        endedAt: 'scalar',
        stalePromptAt: 'scalar',
        gameId: 'scalar',
        tracksCount: 'boolean',
        startSituation: 'json',
        officialPitchCount: 'scalar',
        pitchLabels: 'json',
        usesTargets: 'boolean',
        target: 'scalar',
        plan: 'json',
        recordsSpeed: 'boolean',
    },
};

export const PITCHES: TableDefinition<Pitch> = {
    name: 'pitches',
    columns: {
        id: 'scalar',
        sessionId: 'scalar',
        seq: 'scalar',
        type: 'scalar',
        zone: 'scalar',
        isStrike: 'boolean',
        call: 'scalar',
        target: 'scalar',
        mph: 'scalar',
        recordedAt: 'scalar',
    },
    orderBy: 'sessionId, seq',
};

export const EVENTS: TableDefinition<SessionEvent> = {
    name: 'events',
    columns: { id: 'scalar', sessionId: 'scalar', afterSeq: 'scalar', details: 'json', recordedAt: 'scalar' },
};

export const WORKLOAD: TableDefinition<WorkloadEntry> = {
    name: 'workload',
    columns: { id: 'scalar', pitcherId: 'scalar', date: 'scalar', pitchCount: 'scalar', gameId: 'scalar' },
};

export const PLANS: TableDefinition<Plan> = {
    name: 'plans',
    columns: { id: 'scalar', name: 'scalar', steps: 'json' },
};

export const APP_STATE: TableDefinition<AppState> = {
    name: 'appState',
    columns: { currentPitcherId: 'scalar', activeSessionId: 'scalar', lastTab: 'scalar', selectedType: 'scalar' },
};

export const SETTINGS: TableDefinition<Settings> = {
    name: 'settings',
    columns: {
        appearance: 'scalar',
        paperSize: 'scalar',
        isSoundOn: 'boolean',
        isHapticsOn: 'boolean',
        isSpeechOn: 'boolean',
        tracksCount: 'boolean',
        usesTargets: 'boolean',
        recordsSpeed: 'boolean',
    },
};
