import type { Database } from '../database';
import { createSerialQueue } from '../serialQueue';
import { runInTransaction, type SqlConnection } from './connection';
import { prepareDatabase } from './prepareDatabase';
import { createTables } from './tables';

export async function openSqliteDatabase(connection: SqlConnection): Promise<Database> {
    await prepareDatabase(connection);

    const enqueue = createSerialQueue();
    let hasFailed = false;

    function runQueued<Result>(task: () => Promise<Result>): Promise<Result> {
        return enqueue(() =>
            task().catch((error: unknown) => {
                hasFailed = true;
                throw error;
            })
        );
    }

    // A statement commits by itself only while no transaction is open, and a failure can leave one open.
    // From then on, only an explicit COMMIT proves that a write is stored.
    function commitStatement(sql: string, parameters?: string[]): Promise<number> {
        const runStatement = () => connection.runStatement(sql, parameters);
        return hasFailed ? runInTransaction(connection, runStatement) : runStatement();
    }

    const transactionTables = createTables(connection);
    const queuedTables = createTables({
        ...connection,
        runStatement: (sql, parameters) => runQueued(() => commitStatement(sql, parameters)),
        readValue: (sql) => runQueued(() => connection.readValue(sql)),
    });
    return {
        ...queuedTables,
        runTransaction: (operation) => runQueued(() => runInTransaction(connection, () => operation(transactionTables))),
    };
}
