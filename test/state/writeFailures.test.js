import { parseBackup } from '../../src/domain/backup/parse';
import { STARTER_PLANS } from '../../src/domain/plans/starterPlans';
import { saveLastTab, setCurrentPitcher } from '../../src/state/appState/appStateThunks';
import { restoreData } from '../../src/state/backup/backupThunks';
import { choosePitchType, recordPitch, setTarget } from '../../src/state/charting/chartingThunks';
import * as corrections from '../../src/state/charting/correctionThunks';
import { recordEvent } from '../../src/state/events/eventThunks';
import { addPitcher, deletePitcher, updatePitcher } from '../../src/state/pitchers/pitcherThunks';
import { addPlan, deletePlan, updatePlan } from '../../src/state/plans/planThunks';
import { changePitcher, deleteSession, endSession, startSession, updateSession } from '../../src/state/sessions/sessionThunks';
import { updateSettings } from '../../src/state/settings/settingsThunks';
import { addWorkloadEntry, deleteWorkloadEntry, updateWorkloadEntry } from '../../src/state/workload/workloadThunks';
import { createFailingConnection } from '../standIns/failingConnection';
import { openNodeConnection } from '../standIns/nodeConnection';
import { createTestServices } from '../standIns/services';
import { BACKUP_TEXT } from '../support/backups';
import { buildPitcherDetails, buildSetup } from '../support/builders';
import { createTemporaryPaths, dumpDatabase } from '../support/databaseFiles';
import { launchTestApp } from '../support/testApp';

const GAME = { kind: 'game', tracksCount: true };
const WORKLOAD = { date: '2027-01-02', pitchCount: 12 };
const createPath = createTemporaryPaths();

/** A starter is three pitches and an event into a game, and the reliever has five stored games. */
async function launchGame(connection, { endsWithEvent } = {}) {
    const app = await launchTestApp({ services: createTestServices(connection) });
    const relieverId = await app.addPitcher();
    for (let index = 0; index < 5; index++) await app.chartSession(relieverId, GAME);
    await app.dispatch(addWorkloadEntry(relieverId, WORKLOAD));
    await app.startSession(await app.addPitcher(), GAME);
    await app.recordPitches([1, 9]);
    await app.dispatch(recordEvent({ kind: 'endInning' }));
    if (!endsWithEvent) await app.recordPitches([2]);
    return { ...app, ...app.getActiveOuting(), relieverId, entryId: app.getState().workload[0].id };
}

const WRITES = [
    ['a pitch', () => recordPitch(1)],
    ['Undo of a pitch', corrections.undoLastEntry],
    ['Undo of an event', corrections.undoLastEntry, { endsWithEvent: true }],
    ['a flip', corrections.flipLastPitch],
    ['a mark', () => corrections.markLastPitch('foul')],
    ['a correction', ({ pitches }) => corrections.updatePitch(pitches[0].id, { zone: 3, mph: 50 })],
    ['deleting a pitch', ({ pitches }) => corrections.deletePitch(pitches[0].id)],
    ['an event', () => recordEvent({ kind: 'nextBatter' })],
    ['deleting an event', ({ events }) => corrections.deleteEvent(events[0].id)],
    ['a target', () => setTarget(3)],
    ['a pitch type', () => choosePitchType('CH')],
    ['a tab', () => saveLastTab('zone')],
    ['choosing a pitcher', ({ relieverId }) => setCurrentPitcher(relieverId)],
    ['ending a session', endSession],
    ['a sixth session', ({ relieverId }) => startSession(relieverId, buildSetup())],
    ['a change of pitcher', ({ relieverId }) => changePitcher(relieverId)],
    ['editing a session', ({ session }) => updateSession(session.id, { comment: 'Rain' })],
    ['deleting a session', ({ session }) => deleteSession(session.id, { keepsWorkload: true })],
    ['adding a pitcher', () => addPitcher(buildPitcherDetails())],
    ['editing a pitcher', ({ relieverId }) => updatePitcher(relieverId, buildPitcherDetails({ name: 'Lee' }))],
    ['deleting a pitcher', ({ session }) => deletePitcher(session.pitcherId)],
    ['adding workload', ({ relieverId }) => addWorkloadEntry(relieverId, WORKLOAD)],
    ['editing workload', ({ entryId }) => updateWorkloadEntry(entryId, { ...WORKLOAD, pitchCount: 1 })],
    ['deleting workload', ({ entryId }) => deleteWorkloadEntry(entryId)],
    ['adding a plan', () => addPlan(STARTER_PLANS[0])],
    ['editing a plan', () => updatePlan(STARTER_PLANS[0].id, { name: 'Renamed' })],
    ['deleting a plan', () => deletePlan(STARTER_PLANS[0].id)],
    ['a setting', () => updateSettings({ appearance: 'dark' })],
    ['a restore', () => restoreData(parseBackup(BACKUP_TEXT).data)],
].map(([name, createWrite, options]) => ({ name, createWrite, options }));

/** Captures the database and the store, and returns a function that asserts that a write failed without changing either. */
function captureState(app) {
    const expectedDump = dumpDatabase(app.services.connection);
    const expectedState = { ...app.getState(), toast: { tone: 'error', message: expect.stringMatching(/^.{5,40}$/) } };
    return function expectCleanFailure() {
        expect(dumpDatabase(app.services.connection)).toEqual(expectedDump);
        expect(app.getState()).toEqual(expectedState);
    };
}

beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => undefined));

test.each(WRITES)('$name fails cleanly at each of its statements', async ({ createWrite, options }) => {
    let statementIndex = 0;
    for (; ; statementIndex++) {
        const connection = createFailingConnection(openNodeConnection());
        const app = await launchGame(connection, options);
        const expectCleanFailure = captureState(app);
        connection.failAt(statementIndex);
        await app.dispatch(createWrite(app));
        if (connection.failedSql === null) break;

        expectCleanFailure();
        expect(await app.dispatch(createWrite(app))).toBe(true);
    }
    expect(statementIndex).toBeGreaterThan(0);
});

test.each(WRITES)('$name fails cleanly on a full database', async ({ createWrite, options }) => {
    const connection = openNodeConnection(createPath());
    const app = await launchGame(connection, options);
    const { driver } = connection;
    // Most writes fit in the pages that they already have. These triggers make every write need a new one.
    const tableNames = driver.prepare(`SELECT name FROM sqlite_schema WHERE type = 'table'`).pluck().all();
    driver.exec('CREATE TABLE padding (bytes BLOB)');
    for (const table of tableNames) {
        for (const verb of ['INSERT', 'UPDATE', 'DELETE']) {
            driver.exec(
                `CREATE TRIGGER pad_${verb}_${table} AFTER ${verb} ON ${table} BEGIN INSERT INTO padding VALUES (zeroblob(50000)); END`
            );
        }
    }
    driver.pragma('max_page_count = 1');

    const expectCleanFailure = captureState(app);
    await app.dispatch(createWrite(app));
    expect(console.warn.mock.lastCall[1].code).toBe('SQLITE_FULL');
    expectCleanFailure();
    driver.pragma('max_page_count = 100000');
    expect(await app.dispatch(createWrite(app))).toBe(true);
});

test('charting until the database fills up shows exactly the pitches that were stored', async () => {
    const connection = openNodeConnection(createPath());
    const app = await launchGame(connection);
    connection.driver.pragma('max_page_count = 1');
    const storedCount = (await app.recordPitches(Array(100).fill(1))).filter(Boolean).length;
    expect(storedCount).toBeLessThan(100);
    expect(app.getActiveOuting().pitches).toHaveLength(3 + storedCount);
    expect((await app.relaunch()).getActiveOuting()).toEqual(app.getActiveOuting());
});

test('no pitch is counted inside a transaction that a failed ROLLBACK left open', async () => {
    const connection = createFailingConnection(openNodeConnection());
    const app = await launchGame(connection);
    connection.failAt(2);
    jest.spyOn(connection, 'runScript').mockRejectedValueOnce(new Error('Simulated ROLLBACK failure'));
    await app.dispatch(updateSettings({ appearance: 'dark' }));

    expect(await app.recordPitches([1, 2])).toEqual([false, true]);
    expect(connection.driver.inTransaction).toBe(false);
});
