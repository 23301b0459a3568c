import type { Database } from '../database';
import { createSerialQueue } from '../serialQueue';
import { runInTransaction, type SqlConnection } from './connection';
import { migrateSchema } from './migrate';
import { createTables } from './tables';

// synchronous = FULL syncs each commit to disk before it resolves.
const CONNECTION_PRAGMAS = `
    PRAGMA busy_timeout = 2000;
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA foreign_keys = ON;
`;

export async function openSqliteDatabase(connection: SqlConnection): Promise<Database> {
    await connection.runScript(CONNECTION_PRAGMAS);
    await migrateSchema(connection);

    const enqueue = createSerialQueue();
    const transactionTables = createTables(connection);
    const queuedTables = createTables({
        ...connection,
        runStatement: (sql, parameters) => enqueue(() => connection.runStatement(sql, parameters)),
        readValue: (sql) => enqueue(() => connection.readValue(sql)),
    });
    return {
        ...queuedTables,
        runTransaction: (operation) => enqueue(() => runInTransaction(connection, () => operation(transactionTables))),
    };
}
