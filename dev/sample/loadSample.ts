import { replaceAppData } from '../../src/db/appData';
import type { SqlConnection } from '../../src/db/sqlite/connection';
import { openSqliteDatabase } from '../../src/db/sqlite/sqliteDatabase';
import { createSampleData } from './sampleData';

export async function loadSampleIfEmpty(connection: SqlConnection): Promise<void> {
    const database = await openSqliteDatabase(connection);
    await database.runTransaction(async (tables) => {
        const isEmpty = (await tables.pitchers.list()).length === 0;
        if (isEmpty) await replaceAppData(tables, createSampleData(new Date()));
    });
}
