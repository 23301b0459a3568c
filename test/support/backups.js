import { readFileSync } from 'node:fs';

/** The released fixture of format version 1. */
export const BACKUP_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');

/** Returns the fixture's text after `edit` has changed its parsed form. */
export function editBackup(edit) {
    const backup = JSON.parse(BACKUP_TEXT);
    edit(backup);
    return JSON.stringify(backup);
}

/** Sorts the lists whose order across sessions has no meaning, so that two sets of data can be compared. */
export function normalizeData(data) {
    const sortBy = (rows, field) => [...rows].sort((left, right) => left[field].localeCompare(right[field]));
    return {
        ...data,
        sessions: sortBy(data.sessions, 'id'),
        pitches: sortBy(data.pitches, 'sessionId'),
        events: sortBy(data.events, 'sessionId'),
    };
}
