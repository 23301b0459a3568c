import { DATABASE_FILE_NAME, openExpoConnection } from '../../src/db/sqlite/expoConnection';
import type { DatabaseFile } from '../../src/services/databaseFile/databaseFile';
import { loadSampleIfEmpty } from '../sample/loadSample';
import { acquireTabLock } from './tabLock';

/** The same SQLite adapter as on a phone, with the sample data on request. */
export function createBrowserDatabaseFile(parameters: URLSearchParams): DatabaseFile {
    const tabLock = acquireTabLock();
    return {
        async open() {
            await tabLock;
            const connection = await openExpoConnection(DATABASE_FILE_NAME);
            if (parameters.has('sample')) await loadSampleIfEmpty(connection, parameters);
            return connection;
        },
    };
}
