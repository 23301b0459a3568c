import { replaceAppData } from '../../src/db/appData';
import type { SqlConnection } from '../../src/db/sqlite/connection';
import { openSqliteDatabase } from '../../src/db/sqlite/sqliteDatabase';
import { createFullData, createSampleData } from './sampleData';

function createRequestedData(parameters: URLSearchParams) {
    const pitchesPerSession = Number(parameters.get('pitches'));
    return pitchesPerSession > 0
        ? createFullData(new Date(), pitchesPerSession, Number(parameters.get('seed')))
        : createSampleData(new Date());
}

export async function loadSampleIfEmpty(connection: SqlConnection, parameters: URLSearchParams): Promise<void> {
    const database = await openSqliteDatabase(connection);
    await database.runTransaction(async (tables) => {
        const isEmpty = (await tables.pitchers.list()).length === 0;
        if (isEmpty) await replaceAppData(tables, createRequestedData(parameters));
    });
}
