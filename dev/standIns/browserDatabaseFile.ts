import { DATABASE_FILE_NAME, openExpoConnection } from '../../src/db/sqlite/expoConnection';
import type { DatabaseFile } from '../../src/services/databaseFile/databaseFile';
import { loadSampleIfEmpty } from '../sample/loadSample';
import { acquireTabLock } from './tabLock';

const FILE_NAME_KEY = 'mittmark.databaseFileName';

/** The same SQLite adapter as on a phone. `?sample` fills an empty database, and `?database=unavailable` fails to open it. */
export function createBrowserDatabaseFile(parameters: URLSearchParams): DatabaseFile {
    const tabLock = acquireTabLock();
    let isUnavailable = parameters.get('database') === 'unavailable';
    return {
        async open() {
            if (isUnavailable) throw new Error('Simulated open failure: database=unavailable');
            await tabLock;
            const connection = await openExpoConnection(localStorage.getItem(FILE_NAME_KEY) ?? DATABASE_FILE_NAME);
            if (parameters.has('sample')) await loadSampleIfEmpty(connection, parameters);
            return connection;
        },
        // A page cannot rename SQLite's files, so it leaves the old one and continues under a new name.
        async setAside() {
            localStorage.setItem(FILE_NAME_KEY, `${Date.now()}-${DATABASE_FILE_NAME}`);
            isUnavailable = false;
        },
    };
}
