import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from './connection';

export const DATABASE_FILE_NAME = 'mittmark.db';

export async function openExpoConnection(fileName: string): Promise<SqlConnection> {
    const database = await openDatabaseAsync(fileName);
    return {
        runScript: (sql) => database.execAsync(sql),
        async runStatement(sql, parameters = []) {
            return (await database.runAsync(sql, parameters)).changes;
        },
        async readValue(sql) {
            const row = await database.getFirstAsync<Record<string, unknown>>(sql);
            return Object.values(row ?? {})[0];
        },
        close: () => database.closeAsync(),
    };
}
