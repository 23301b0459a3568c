import type { AppData } from '../appData';
import { formatDate, toIsoDate, type IsoDateTime } from '../calendar';
import { formatPitchCount, formatQuantity } from '../format';

export const BACKUP_FORMAT = 'mittmark-backup';
export const BACKUP_FORMAT_VERSION = 1;

export interface Backup {
    createdAt: IsoDateTime;
    data: AppData;
}

/** A file that cannot be restored. Its message names the cause, for the user. */
export class InvalidBackupError extends Error {}

export function serializeBackup({ createdAt, data }: Backup): string {
    return `${JSON.stringify({ format: BACKUP_FORMAT, formatVersion: BACKUP_FORMAT_VERSION, createdAt, ...data }, null, 2)}\n`;
}

/** Example: "2 pitchers (Ana, Ben), 7 sessions, 310 pitches and 3 plans". */
export function describeAppData({ pitchers, sessions, pitches, plans }: AppData): string {
    const planCount = formatQuantity(plans.length, 'plan');
    if (pitchers.length === 0) return `no pitchers and ${planCount}`;
    const staff = `${formatQuantity(pitchers.length, 'pitcher')} (${pitchers.map(({ name }) => name).join(', ')})`;
    return `${staff}, ${formatQuantity(sessions.length, 'session')}, ${formatPitchCount(pitches.length)} and ${planCount}`;
}

export function describeBackup({ createdAt, data }: Backup): string {
    return `It is from ${formatDate(toIsoDate(new Date(createdAt)))} and holds ${describeAppData(data)}.`;
}
