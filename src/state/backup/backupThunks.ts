import { readAppData, replaceAppData } from '../../db/appData';
import type { AppData } from '../../domain/appData';
import { serializeBackup, type Backup } from '../../domain/backup/format';
import { parseBackup } from '../../domain/backup/parse';
import { toIsoDate } from '../../domain/calendar';
import { buildFileName } from '../../domain/fileNames';
import { appDataLoaded } from '../loadActions';
import type { AppThunk } from '../store';
import { reportFailure, type ReportedThunk } from '../toast/reportFailure';
import { queueWrite, waitForWrites, type WriteThunk } from '../writes';
import { replacedDataFound } from './backupSlice';

export function readReplacedData(): AppThunk<Promise<Backup>> {
    return async (_dispatch, _getState, { database }) => parseBackup(await database.replacedData.read());
}

export function shareBackup(): ReportedThunk {
    return reportFailure('Could not make the backup', async (dispatch, _getState, { database, shareSheet, getCurrentTime }) => {
        await dispatch(waitForWrites());
        const now = getCurrentTime();
        const json = serializeBackup({ createdAt: now.toISOString(), data: await database.runTransaction(readAppData) });
        await shareSheet.shareJson(json, buildFileName(['backup', toIsoDate(now)], 'json'));
    });
}

/** Replaces everything in one transaction, and keeps what it replaces. Restoring the replaced data swaps the two sets. */
export function restoreData(data: AppData): WriteThunk {
    return queueWrite('Not restored. Nothing was changed.', async (dispatch, _getState, { database, getCurrentTime }) => {
        const restoredData = await database.runTransaction(async (tables) => {
            const createdAt = getCurrentTime().toISOString();
            await tables.replacedData.write(serializeBackup({ createdAt, data: await readAppData(tables) }));
            await replaceAppData(tables, data);
            return readAppData(tables);
        });
        dispatch(appDataLoaded(restoredData));
        dispatch(replacedDataFound());
    });
}
