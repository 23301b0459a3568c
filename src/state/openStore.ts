import { openSqliteDatabase } from '../db/sqlite/sqliteDatabase';
import type { Services } from '../services/services';
import { createAppStore, type AppStore } from './store';

export async function openStore(services: Services): Promise<AppStore> {
    const connection = await services.databaseFile.open();
    try {
        return await createAppStore(services, await openSqliteDatabase(connection));
    } catch (error) {
        // Releases the file for the next attempt, without hiding the original error.
        await connection.close().catch(() => undefined);
        throw error;
    }
}
