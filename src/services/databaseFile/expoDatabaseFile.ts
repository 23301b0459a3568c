import { Directory, Paths } from 'expo-file-system';
import { DATABASE_FILE_NAME, openExpoConnection } from '../../db/sqlite/expoConnection';
import type { DatabaseFile } from './databaseFile';

export const expoDatabaseFile: DatabaseFile = {
    open: () => openExpoConnection(DATABASE_FILE_NAME),
    async setAside() {
        // Renaming expo-sqlite's directory moves the database and its write-ahead log in one step.
        new Directory(Paths.document, 'SQLite').rename(`SQLite-set-aside-${Date.now()}`);
    },
};
