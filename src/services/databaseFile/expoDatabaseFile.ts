import { Directory } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { DATABASE_FILE_NAME, openExpoConnection } from '../../db/sqlite/expoConnection';
import type { DatabaseFile } from './databaseFile';

export const expoDatabaseFile: DatabaseFile = {
    open: () => openExpoConnection(DATABASE_FILE_NAME),
    async setAside() {
        // Renaming the directory moves the database and its write-ahead log in one step.
        new Directory(`file://${String(defaultDatabaseDirectory)}`).rename(`SQLite-set-aside-${Date.now()}`);
    },
};
