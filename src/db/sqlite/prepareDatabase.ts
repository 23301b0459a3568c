import { runInTransaction, type SqlConnection } from './connection';
import { MIGRATIONS } from './migrations';

export class DamagedDatabaseError extends Error {}
export class NewerDatabaseError extends Error {}

// The app has one connection, so it keeps the file lock instead of taking it for every transaction.
const LOCKING_PRAGMAS = 'PRAGMA busy_timeout = 2000; PRAGMA locking_mode = EXCLUSIVE';
// FULL syncs each commit to disk before it resolves.
const WRITING_PRAGMAS = 'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON';

async function checkIntegrity(connection: SqlConnection): Promise<void> {
    const result = await connection.readValue('PRAGMA quick_check(1)').catch((error: unknown) => error);
    if (result !== 'ok') throw new DamagedDatabaseError(`quick_check failed: ${String(result)}`);
}

async function migrateSchema(connection: SqlConnection, storedVersion: number): Promise<void> {
    for (const [index, statements] of MIGRATIONS.entries()) {
        if (index < storedVersion) continue;
        await runInTransaction(connection, async () => {
            for (const statement of statements) await connection.runScript(statement);
            await connection.runScript(`PRAGMA user_version = ${index + 1}`);
        });
    }
}

/** Rejects a damaged or newer file before anything is written to it. */
export async function prepareDatabase(connection: SqlConnection): Promise<void> {
    await connection.runScript(LOCKING_PRAGMAS);
    await checkIntegrity(connection);
    const storedVersion = Number(await connection.readValue('PRAGMA user_version'));
    if (storedVersion > MIGRATIONS.length) {
        throw new NewerDatabaseError(`user_version is ${storedVersion}, expected at most ${MIGRATIONS.length}`);
    }
    await connection.runScript(WRITING_PRAGMAS);
    await migrateSchema(connection, storedVersion);
}
