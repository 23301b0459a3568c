import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { buildSync } from 'esbuild';
import { createRandom } from '../../dev/sample/random';
import { readAppData } from '../../src/db/appData';
import { openSqliteDatabase } from '../../src/db/sqlite/sqliteDatabase';
import { checkAppRules } from '../../src/domain/backup/rules';
import { sumBy } from '../../src/domain/collections';
import { openNodeConnection } from '../standIns/nodeConnection';
import { createTemporaryPaths } from '../support/databaseFiles';

const FILE_COUNT = 8;
const KILLS_PER_FILE = 25;
const MAX_DELAY_MS = 200;
const CHILD_PATH = 'dist/chartUntilKilled.js';
const createPath = createTemporaryPaths();

// Bundled once, so that each of the 200 processes starts quickly.
beforeAll(
    () =>
        void buildSync({
            entryPoints: ['test/support/chartUntilKilled.js'],
            outfile: CHILD_PATH,
            bundle: true,
            platform: 'node',
            external: ['better-sqlite3'],
        })
);

/** Resolves to a `[sessionId, seq]` pair for each pitch that the child acknowledged. */
async function runAndKillChild(filePath, delayMs) {
    const child = spawn(process.execPath, [CHILD_PATH, filePath], { stdio: ['ignore', 'pipe', 'inherit'] });
    let output = '';
    child.stdout.on('data', (chunk) => (output += chunk));
    child.stdout.once('data', () => setTimeout(() => child.kill('SIGKILL'), delayMs));
    const [, signal] = await once(child, 'close');
    expect(signal).toBe('SIGKILL');
    return output
        .split('\n')
        .slice(1, -1)
        .map((line) => line.split(' '));
}

async function readCheckedData(filePath) {
    const connection = openNodeConnection(filePath);
    const data = await readAppData(await openSqliteDatabase(connection));
    expect(connection.driver.pragma('integrity_check', { simple: true })).toBe('ok');
    expect(connection.driver.pragma('foreign_key_check')).toHaveLength(0);
    expect(() => checkAppRules(data)).not.toThrow();
    await connection.close();
    return data;
}

test(`no acknowledged pitch is lost and nothing is half-written in ${FILE_COUNT * KILLS_PER_FILE} kills`, async () => {
    const random = createRandom(7);
    let acknowledgedCount = 0;
    for (const filePath of Array.from({ length: FILE_COUNT }, createPath)) {
        let previousTotal = 0;
        for (let killIndex = 0; killIndex < KILLS_PER_FILE; killIndex++) {
            const acknowledged = await runAndKillChild(filePath, random.nextInteger(MAX_DELAY_MS));
            const { pitches, workload, appState } = await readCheckedData(filePath);

            // A session that the limit removed leaves its pitch count in `workload`.
            const countStored = (sessionId) =>
                workload.find(({ id }) => id === sessionId)?.pitchCount ??
                pitches.filter((pitch) => pitch.sessionId === sessionId).length;
            expect(acknowledged.filter(([sessionId, seq]) => countStored(sessionId) < Number(seq))).toEqual([]);
            // One pitch can be committed and not yet acknowledged.
            const total = pitches.length + sumBy(workload, ({ pitchCount }) => pitchCount);
            expect([0, 1]).toContain(total - previousTotal - acknowledged.length);
            // A change of pitcher that stopped halfway would leave no active session.
            if (total > 0) expect(appState.activeSessionId).not.toBeNull();
            previousTotal = total;
            acknowledgedCount += acknowledged.length;
        }
    }
    expect(acknowledgedCount).toBeGreaterThan(20);
}, 900_000);
