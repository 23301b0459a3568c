import { createSerialQueue } from '../../src/db/serialQueue';
import { INITIAL_APP_STATE } from '../../src/domain/appState';
import { MAX_PITCHERS } from '../../src/domain/pitcher';
import { STARTER_PLANS } from '../../src/domain/plans/starterPlans';
import { MAX_SESSIONS_PER_PITCHER } from '../../src/domain/session';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';

const hasRow = (rows, id) => rows.some((row) => row.id === id);

function removeOrphans(data) {
    data.sessions = data.sessions.filter((session) => hasRow(data.pitchers, session.pitcherId));
    data.pitches = data.pitches.filter((pitch) => hasRow(data.sessions, pitch.sessionId));
    data.events = data.events.filter((event) => hasRow(data.sessions, event.sessionId));
    data.workload = data.workload.filter((entry) => hasRow(data.pitchers, entry.pitcherId));
    if (!hasRow(data.pitchers, data.appState.currentPitcherId)) data.appState.currentPitcherId = null;
    if (!hasRow(data.sessions, data.appState.activeSessionId)) data.appState.activeSessionId = null;
}

function checkLimits({ pitchers, sessions }) {
    const countSessions = (predicate) => sessions.filter(predicate).length;
    if (pitchers.length > MAX_PITCHERS) throw new Error(`pitchers has ${pitchers.length} rows`);
    if (countSessions((session) => session.status === 'active') > 1) throw new Error('sessions has several active rows');
    for (const { pitcherId } of sessions) {
        if (!hasRow(pitchers, pitcherId)) throw new Error(`pitcherId ${pitcherId} does not exist`);
        const sessionCount = countSessions((session) => session.pitcherId === pitcherId);
        if (sessionCount > MAX_SESSIONS_PER_PITCHER) throw new Error(`pitcherId ${pitcherId} has ${sessionCount} sessions`);
    }
}

function createCollection(data, name) {
    return {
        list: async () => structuredClone(data[name]),
        async insert(rows) {
            data[name].push(...structuredClone(rows));
            checkLimits(data);
        },
        async update(id, changes) {
            data[name] = data[name].map((row) => (row.id === id ? { ...row, ...changes } : row));
        },
        async removeBySession(sessionId) {
            data[name] = data[name].filter((row) => row.sessionId !== sessionId);
        },
        async remove(id) {
            data[name] = data[name].filter((row) => row.id !== id);
            removeOrphans(data);
        },
    };
}

function createSingleRow(data, name) {
    return { read: async () => ({ ...data[name] }), update: async (changes) => void Object.assign(data[name], changes) };
}

function createTables(data) {
    const isActive = (sessionId) => data.sessions.some(({ id, status }) => id === sessionId && status === 'active');
    const listPitches = (sessionId) => data.pitches.filter((pitch) => pitch.sessionId === sessionId);
    const pitches = createCollection(data, 'pitches');
    return {
        pitchers: createCollection(data, 'pitchers'),
        sessions: createCollection(data, 'sessions'),
        pitches: {
            ...pitches,
            async append(pitch) {
                if (!isActive(pitch.sessionId)) throw new Error(`sessionId ${pitch.sessionId} is not active`);
                await pitches.insert([{ ...pitch, seq: listPitches(pitch.sessionId).length + 1 }]);
            },
            async removeLast(sessionId) {
                if (isActive(sessionId)) await pitches.remove(listPitches(sessionId).at(-1)?.id);
            },
        },
        events: createCollection(data, 'events'),
        workload: createCollection(data, 'workload'),
        plans: createCollection(data, 'plans'),
        settings: createSingleRow(data, 'settings'),
        appState: createSingleRow(data, 'appState'),
        replacedData: {
            exists: async () => data.backupText !== undefined,
            read: async () => data.backupText ?? Promise.reject(new Error('replacedData is empty')),
            write: async (backupText) => void (data.backupText = backupText),
        },
    };
}

/** The app's `Database` on arrays. A transaction works on a copy, which replaces the data if it succeeds. */
export function createMemoryDatabase() {
    let data = {
        pitchers: [],
        sessions: [],
        pitches: [],
        events: [],
        workload: [],
        plans: STARTER_PLANS,
        settings: DEFAULT_SETTINGS,
        appState: INITIAL_APP_STATE,
    };
    const enqueue = createSerialQueue();
    const runTransaction = (operation) =>
        enqueue(async () => {
            const copy = structuredClone(data);
            const result = await operation(createTables(copy));
            data = copy;
            return result;
        });

    const database = { runTransaction };
    for (const [name, table] of Object.entries(createTables(data))) {
        database[name] = {};
        for (const method of Object.keys(table)) {
            database[name][method] = (...parameters) => runTransaction((tables) => tables[name][method](...parameters));
        }
    }
    return database;
}
