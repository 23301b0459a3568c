import { readAppData } from '../../src/db/appData';
import { MIGRATIONS } from '../../src/db/sqlite/migrations';
import { openSqliteDatabase } from '../../src/db/sqlite/sqliteDatabase';
import { serializeBackup } from '../../src/domain/backup/format';
import { parseBackup } from '../../src/domain/backup/parse';
import { createFailingConnection } from '../standIns/failingConnection';
import { createMemoryDatabase } from '../standIns/memoryDatabase';
import { openNodeConnection } from '../standIns/nodeConnection';
import { buildPitch, buildPitcher, buildSession } from '../support/builders';
import { dumpDatabase } from '../support/databaseFiles';

const pitcher = buildPitcher();
const session = buildSession({ pitcherId: pitcher.id, kind: 'game' });
const pitch = buildPitch({ sessionId: session.id });

/** A database that got one game at schema version 1 and was then raised to `version`. */
function createOldDatabase(version) {
    const connection = openNodeConnection();
    const time = pitch.recordedAt;
    const rows = [
        `INSERT INTO pitchers VALUES ('${pitcher.id}', 'Sam Reed', 'R', 'baseball', NULL, NULL, '${time}')`,
        `INSERT INTO sessions VALUES ('${session.id}', '${pitcher.id}', 'game', NULL, '2027-01-11', 'complete', '${time}', '${time}', NULL)`,
        `INSERT INTO pitches VALUES ('${pitch.id}', '${session.id}', 1, 'FB', 1, 1, '${time}')`,
    ];
    connection.driver.exec(
        [MIGRATIONS[0], rows, ...MIGRATIONS.slice(1, version), `PRAGMA user_version = ${version}`].flat().join(';')
    );
    return connection;
}

test('a new database has the defaults that the domain declares', async () => {
    expect(await readAppData(await openSqliteDatabase(openNodeConnection()))).toEqual(await readAppData(createMemoryDatabase()));
});

test.each(MIGRATIONS.map((_, index) => index + 1))('data of schema version %i opens whole and valid', async (version) => {
    const data = await readAppData(await openSqliteDatabase(createOldDatabase(version)));
    expect(data).toMatchObject({ pitchers: [pitcher], sessions: [{ ...session, gameId: session.id }], pitches: [pitch] });
    expect(parseBackup(serializeBackup({ createdAt: pitch.recordedAt, data })).data).toEqual(data);
});

test('a failure at any statement of an upgrade leaves a whole schema version, and the next launch finishes it', async () => {
    let statementIndex = 0;
    for (; ; statementIndex++) {
        const connection = createFailingConnection(createOldDatabase(1));
        connection.failAt(statementIndex);
        const [{ status }] = await Promise.allSettled([openSqliteDatabase(connection)]);
        if (connection.failedSql === null) break;

        expect(status).toBe('rejected');
        const dump = dumpDatabase(connection);
        expect(dump).toEqual(dumpDatabase(createOldDatabase(dump.version)));
        await openSqliteDatabase(connection);
        expect(dumpDatabase(connection)).toEqual(dumpDatabase(createOldDatabase(MIGRATIONS.length)));
    }
    expect(statementIndex).toBeGreaterThan(MIGRATIONS.slice(1).flat().length);
});
