import type { Database } from '../database';
import { createSerialQueue } from '../serialQueue';
import { runInTransaction, type SqlConnection } from './connection';
import { prepareDatabase } from './prepareDatabase';
import { createTables } from './tables';

export async function openSqliteDatabase(connection: SqlConnection): Promise<Database> {
    await prepareDatabase(connection);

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
