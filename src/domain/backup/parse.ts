import * as z from 'zod/mini';
import type { AppData } from '../appData';
import { BACKUP_FORMAT, BACKUP_FORMAT_VERSION, InvalidBackupError, type Backup } from './format';
import { checkAppRules } from './rules';
import {
    documentSchema,
    eventSchema,
    pitcherSchema,
    pitchSchema,
    planSchema,
    sessionSchema,
    versionSchema,
    workloadEntrySchema,
} from './schemas';

const MAX_MEGABYTES = 20;
const MAX_QUOTED_LENGTH = 40;
const NOT_A_BACKUP = 'This file is not a Mittmark backup.';

export interface BackupFile {
    byteCount: number;
    readBytes(): Promise<Uint8Array>;
}

function describeIssue({ path, input, message }: z.core.$ZodIssue): string {
    if (path.length === 0) return 'is not a record.';
    const field = path.join('.');
    if (input === undefined) return `has no ${field}.`;
    const json = typeof input === 'object' && input !== null ? '' : JSON.stringify(input);
    const value = json !== '' && json.length <= MAX_QUOTED_LENGTH ? `: ${json}` : '';
    return `has an invalid ${field}${value}.${message === '' ? '' : ` ${message}.`}`;
}

function parseRecord<Output>(schema: z.ZodMiniType<Output>, value: unknown, subject: string): Output {
    // Only a schema's own message is worth showing, so the default is replaced by none.
    const result = schema.safeParse(value, { reportInput: true, error: () => '' });
    if (result.success) return result.data;
    const [issue] = result.error.issues;
    throw new InvalidBackupError(`${subject} ${issue ? describeIssue(issue) : 'is invalid.'}`);
}

/** Row by row, so that a large file stops at its first bad row. */
function parseRows<Output>(schema: z.ZodMiniType<Output>, rows: unknown[], rowName: string): Output[] {
    return rows.map((row, index) => parseRecord(schema, row, `${rowName} ${index + 1} in the backup`));
}

function parseJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        const content = text.trim();
        if (content === '') throw new InvalidBackupError('This file is empty.');
        throw new InvalidBackupError(content.startsWith('{') ? 'This file is cut short or damaged.' : NOT_A_BACKUP);
    }
}

/** Throws `InvalidBackupError` unless all of `text` can be restored. */
export function parseBackup(text: string): Backup {
    const json = parseJson(text);
    if (!z.object({ format: z.literal(BACKUP_FORMAT) }).safeParse(json).success) throw new InvalidBackupError(NOT_A_BACKUP);
    if (parseRecord(versionSchema, json, 'The backup').formatVersion > BACKUP_FORMAT_VERSION) {
        throw new InvalidBackupError('This backup is from a newer version of Mittmark. Update the app, then restore it.');
    }

    const content = parseRecord(documentSchema, json, 'The backup');
    const data: AppData = {
        pitchers: parseRows(pitcherSchema, content.pitchers, 'Pitcher'),
        sessions: parseRows(sessionSchema, content.sessions, 'Session'),
        pitches: parseRows(pitchSchema, content.pitches, 'Pitch'),
        events: parseRows(eventSchema, content.events, 'Event'),
        workload: parseRows(workloadEntrySchema, content.workload, 'Workload entry'),
        plans: parseRows(planSchema, content.plans, 'Plan'),
        settings: content.settings,
        appState: content.appState,
    };
    checkAppRules(data);
    return { createdAt: content.createdAt, data };
}

function decodeText(bytes: Uint8Array): string {
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch {
        throw new InvalidBackupError('This file is not UTF-8 text, so it is not a Mittmark backup, or not a whole one.');
    }
}

export async function readBackupFile(file: BackupFile): Promise<Backup> {
    if (file.byteCount > MAX_MEGABYTES * 1024 * 1024) {
        throw new InvalidBackupError(`This file is over ${MAX_MEGABYTES} MB, too large to be a Mittmark backup.`);
    }
    return parseBackup(decodeText(await file.readBytes()));
}
