import type { SqlConnection } from '../db/sqlite/connection';
import { DamagedDatabaseError, NewerDatabaseError } from '../db/sqlite/prepareDatabase';
import { openSqliteDatabase } from '../db/sqlite/sqliteDatabase';
import type { AppData } from '../domain/appData';
import type { Services } from '../services/services';
import { restoreData } from './backup/backupThunks';
import { createAppStore, type AppStore } from './store';

export type OpenFailure = 'damaged' | 'newer' | 'unavailable';
export type OpenResult = { store: AppStore } | { failure: OpenFailure };

function classifyFailure(error: unknown): OpenResult {
    console.warn('Opening the database failed', error);
    if (error instanceof DamagedDatabaseError) return { failure: 'damaged' };
    return { failure: error instanceof NewerDatabaseError ? 'newer' : 'unavailable' };
}

export async function openStore(services: Services): Promise<OpenResult> {
    let connection: SqlConnection | undefined;
    try {
        connection = await services.databaseFile.open();
        return { store: await createAppStore(services, await openSqliteDatabase(connection)) };
    } catch (error) {
        // Releases the file for the next attempt, without hiding the original error.
        await connection?.close().catch(() => undefined);
        return classifyFailure(error);
    }
}

/** Sets aside a file that will not open and continues with a new one, filled with `backupData` if that is given. */
export async function openStoreOnNewFile(services: Services, backupData?: AppData): Promise<OpenResult> {
    try {
        await services.databaseFile.setAside();
    } catch (error) {
        return classifyFailure(error);
    }
    const result = await openStore(services);
    if (backupData && 'store' in result) await result.store.dispatch(restoreData(backupData));
    return result;
}
