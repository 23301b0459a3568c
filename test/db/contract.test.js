import { readAppData } from '../../src/db/appData';
import { openSqliteDatabase } from '../../src/db/sqlite/sqliteDatabase';
import { createMemoryDatabase } from '../standIns/memoryDatabase';
import { openNodeConnection } from '../standIns/nodeConnection';
import { buildPitch, buildPitcher, buildSession } from '../support/builders';

describe.each([
    ['in-memory database', createMemoryDatabase],
    ['SQLite database', () => openSqliteDatabase(openNodeConnection())],
])('%s', (_name, openDatabase) => {
    const pitcher = buildPitcher({ name: `Zoë "Z" O'Neil 投手 ⚾😀`, notes: '{"a": 1}\n; DROP TABLE pitchers; --' });
    const session = buildSession({ pitcherId: pitcher.id, status: 'active', comment: '42' });
    const appendPitch = (zone) => database.pitches.append(buildPitch({ sessionId: session.id, zone }));
    const completeSession = () => database.sessions.update(session.id, { status: 'complete', endedAt: session.startedAt });
    const buildSessions = (count) => Array.from({ length: count }, () => buildSession({ pitcherId: pitcher.id }));
    let database;

    beforeEach(async () => {
        database = await openDatabase();
        await database.pitchers.insert([pitcher]);
        await database.sessions.insert([session]);
        await database.appState.update({ currentPitcherId: pitcher.id, activeSessionId: session.id });
    });

    test('reads back exactly what was written', async () => {
        const pitch = buildPitch({ sessionId: session.id, zone: 9 });
        await database.pitches.append(pitch);
        const { pitchers, sessions, pitches } = await readAppData(database);
        expect({ pitchers, sessions, pitches }).toEqual({ pitchers: [pitcher], sessions: [session], pitches: [pitch] });
    });

    test('updates only the given fields', async () => {
        await database.pitchers.update(pitcher.id, { notes: null });
        expect(await database.pitchers.list()).toEqual([{ ...pitcher, notes: null }]);
    });

    test('numbers concurrent pitches in call order', async () => {
        await Promise.all([7, 3, 11].map(appendPitch));
        expect(await database.pitches.list()).toMatchObject([
            { seq: 1, zone: 7 },
            { seq: 2, zone: 3 },
            { seq: 3, zone: 11 },
        ]);
    });

    test('rejects a sixth pitcher', async () => {
        await database.pitchers.insert(Array.from({ length: 4 }, () => buildPitcher()));
        await expect(database.pitchers.insert([buildPitcher()])).rejects.toBeDefined();
        expect(await database.pitchers.list()).toHaveLength(5);
    });

    test('rejects a sixth session for a pitcher', async () => {
        await database.sessions.insert(buildSessions(4));
        await expect(database.sessions.insert(buildSessions(1))).rejects.toBeDefined();
    });

    test('rejects a second active session', async () => {
        await expect(database.sessions.insert([buildSession({ pitcherId: pitcher.id, status: 'active' })])).rejects.toBeDefined();
    });

    test('rejects a session without a pitcher', async () => {
        await expect(database.sessions.insert([buildSession({ pitcherId: 'missing' })])).rejects.toBeDefined();
    });

    test('rejects a pitch for a complete session', async () => {
        await completeSession();
        await expect(appendPitch(1)).rejects.toThrow('is not active');
    });

    test('reuses the seq of a removed last pitch', async () => {
        await Promise.all([appendPitch(1), appendPitch(2), database.pitches.removeLast(session.id), appendPitch(3)]);
        expect(await database.pitches.list()).toMatchObject([
            { seq: 1, zone: 1 },
            { seq: 2, zone: 3 },
        ]);
    });

    test('removeLast does nothing at 0 pitches', async () => {
        await expect(database.pitches.removeLast(session.id)).resolves.toBeUndefined();
    });

    test('removeLast does nothing to a complete session', async () => {
        await appendPitch(1);
        await completeSession();
        await database.pitches.removeLast(session.id);
        expect(await database.pitches.list()).toHaveLength(1);
    });

    test('removing a pitcher removes everything that refers to them', async () => {
        await appendPitch(1);
        await database.pitchers.remove(pitcher.id);
        expect(await readAppData(database)).toMatchObject({
            sessions: [],
            pitches: [],
            appState: { currentPitcherId: null, activeSessionId: null },
        });
    });

    test('keeps only the last replaced data', async () => {
        expect(await database.replacedData.exists()).toBe(false);
        await database.replacedData.write('first');
        await database.replacedData.write('second');
        expect(await database.replacedData.read()).toBe('second');
    });

    test('rolls back a transaction that throws', async () => {
        const expectedData = await readAppData(database);
        const transaction = database.runTransaction(async (tables) => {
            await tables.pitchers.remove(pitcher.id);
            throw new Error('Simulated failure');
        });
        await expect(transaction).rejects.toThrow('Simulated failure');
        expect(await readAppData(database)).toEqual(expectedData);
    });

    test('keeps a write that was issued during a failing transaction', async () => {
        await Promise.allSettled([database.runTransaction(() => Promise.reject(new Error('Simulated failure'))), appendPitch(1)]);
        expect(await database.pitches.list()).toHaveLength(1);
    });
});
