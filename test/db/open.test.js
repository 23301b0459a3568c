import { readFileSync, writeFileSync } from 'node:fs';
import { openSqliteDatabase } from '../../src/db/sqlite/sqliteDatabase';
import { openStore } from '../../src/state/openStore';
import { openNodeConnection } from '../standIns/nodeConnection';
import { createTestServices } from '../standIns/services';
import { createTemporaryPaths } from '../support/databaseFiles';

const PAGE_SIZE = 4096;
const USER_VERSION_LOW_BYTE = 63;
const createPath = createTemporaryPaths();

test('a file is opened with WAL, full sync and foreign keys', async () => {
    const connection = openNodeConnection(createPath());
    await openSqliteDatabase(connection);
    const values = ['journal_mode', 'synchronous', 'foreign_keys'].map((name) => connection.driver.pragma(name, { simple: true }));
    expect(values).toEqual(['wal', 2, 1]);
});

test.each([
    ['an overwritten header', 'damaged', (bytes) => bytes.fill('x', 0, 100)],
    ['an overwritten page', 'damaged', (bytes) => bytes.fill('x', 5 * PAGE_SIZE, 6 * PAGE_SIZE)],
    ['its second half missing', 'damaged', (bytes) => bytes.subarray(0, bytes.length / 2)],
    ['schema version 99', 'newer', (bytes) => bytes.fill(99, USER_VERSION_LOW_BYTE, USER_VERSION_LOW_BYTE + 1)],
])('a file with %s is reported as %s and left byte for byte', async (_name, failure, alterBytes) => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const filePath = createPath();
    const connection = openNodeConnection(filePath);
    await openSqliteDatabase(connection);
    await connection.close();
    const expectedBytes = alterBytes(readFileSync(filePath));
    writeFileSync(filePath, expectedBytes);

    expect(await openStore(createTestServices(openNodeConnection(filePath)))).toEqual({ failure });
    expect(readFileSync(filePath).equals(expectedBytes)).toBe(true);
});
