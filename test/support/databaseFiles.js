import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Reads the version, the schema and every row without going through the app. */
export function dumpDatabase({ driver }) {
    const schema = driver.prepare('SELECT type, name, sql FROM sqlite_schema').all();
    const rows = schema.filter(({ type }) => type === 'table').map(({ name }) => driver.prepare(`SELECT * FROM ${name}`).all());
    return { version: driver.pragma('user_version', { simple: true }), schema, rows };
}

/** Returns a function that makes a new database path on each call. The files are deleted after the suite. */
export function createTemporaryPaths() {
    const directory = mkdtempSync(path.join(tmpdir(), 'mittmark-'));
    afterAll(() => rmSync(directory, { recursive: true }));
    let fileCount = 0;
    return () => path.join(directory, `${fileCount++}.db`);
}
