import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection } from './connection';

export const DATABASE_FILE_NAME = 'mittmark.db';

export async function openExpoConnection(fileName: string): Promise<SqlConnection> {
    const database = await openDatabaseAsync(fileName);
    // A prepared statement runs in one native call, where runAsync takes three. closeAsync finalizes them.
    const statements = new Map<string, SQLiteStatement>();

    return {
        runScript: (sql) => database.execAsync(sql),
        async runStatement(sql, parameters = []) {
            const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
            statements.set(sql, statement);
            try {
                return (await statement.executeAsync(parameters)).changes;
            } catch (error) {
                // A failed statement reports its error again when it is next reset or finalized.
                statements.delete(sql);
                await statement.finalizeAsync().catch(() => undefined);
                throw error;
            }
        },
        async readValue(sql) {
            const row = await database.getFirstAsync<Record<string, unknown>>(sql);
            return Object.values(row ?? {})[0];
        },
        close: () => database.closeAsync(),
    };
}
