import { randomUUID } from 'node:crypto';
import { parseBackup, readBackupFile } from '../../src/domain/backup/parse';
import { buildFileName } from '../../src/domain/fileNames';
import { BACKUP_TEXT, editBackup } from '../support/backups';
import { buildFile, repeatValue } from '../support/builders';

const reverseKeys = (_key, value) => (value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value);
const copyRows = (row, count) => repeatValue(count, row).map((copy) => ({ ...copy, id: randomUUID() }));

test.each([
    ['a byte-order mark', `\ufeff${BACKUP_TEXT}`],
    ['CRLF line ends', BACKUP_TEXT.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(JSON.parse(BACKUP_TEXT), null, '\t')],
    ['another key order', JSON.stringify(JSON.parse(BACKUP_TEXT), reverseKeys)],
    ['timestamps with an offset', BACKUP_TEXT.replaceAll(/T18:(.*)Z/g, ' 13:$1-05:00')],
    ['decomposed accents', BACKUP_TEXT.normalize('NFD')],
])('a backup with %s reads the same', async (_name, text) => {
    expect(text).not.toBe(BACKUP_TEXT);
    expect(await readBackupFile(buildFile(text))).toEqual(parseBackup(BACKUP_TEXT));
});

test.each([
    ['', 'This file is empty.'],
    ['name,pitches\n', 'This file is not a Mittmark backup.'],
    ['{"name": "other"}', 'This file is not a Mittmark backup.'],
    ['null', 'This file is not a Mittmark backup.'],
    [BACKUP_TEXT.slice(0, 900), 'This file is cut short or damaged.'],
    [Buffer.from(`\ufeff${BACKUP_TEXT}`, 'utf16le'), 'This file is not UTF-8 text'],
])('other content is refused (%#)', async (content, expected) => {
    await expect(readBackupFile(buildFile(content))).rejects.toThrow(expected);
});

test.each([
    ['from a newer version of Mittmark', (backup) => (backup.formatVersion = 2)],
    ['The backup has no pitches.', (backup) => delete backup.pitches],
    ['has 6 pitchers, and the limit is 5', ({ pitchers }) => pitchers.push(...copyRows(pitchers[0], 4))],
    ['Pitcher 1 in the backup has more than 5 sessions', ({ sessions }) => sessions.push(...copyRows(sessions[0], 5))],
    ['has 2 active sessions', ({ sessions }) => (sessions[0].status = 'active')],
    ['Pitch 1 in the backup belongs to no session', ({ pitches }) => (pitches[0].sessionId = 'missing')],
    ['Pitch 2 in the backup has an invalid zone: 13.', ({ pitches }) => (pitches[1].zone = 13)],
    ['has an invalid date: "2027-02-30". Not a real date', ({ sessions }) => (sessions[0].date = '2027-02-30')],
    ['has an invalid name. Use 30 characters or fewer.', ({ pitchers }) => (pitchers[0].name = 'a'.repeat(99))],
    ['has a missing or repeated pitch number', ({ pitches }) => pitches.shift()],
    ['has events that are out of order', ({ events }) => (events[0].afterSeq = 99)],
    ['contradicts its result', ({ pitches }) => Object.assign(pitches[0], { call: 'foul', isStrike: false })],
    ['have the same id', ({ pitches }) => (pitches[0].id = pitches[1].id)],
])('the refusal names the cause: %s', (expected, edit) => {
    expect(() => parseBackup(editBackup(edit))).toThrow(expected);
});

test('a file over 20 MB is refused before it is read', async () => {
    const readBytes = jest.fn();
    await expect(readBackupFile({ byteCount: 20 * 1024 * 1024 + 1, readBytes })).rejects.toThrow('over 20 MB');
    expect(readBytes).not.toHaveBeenCalled();
});

test.each([
    ['Zoë O’Neil', 'Mittmark-Zoë-ONeil-2027-01-11.pdf'],
    ['../a\\b: <c>?*"|%', 'Mittmark-a-b-c-2027-01-11.pdf'],
    ['投手', 'Mittmark-投手-2027-01-11.pdf'],
    ['⚾️', 'Mittmark-2027-01-11.pdf'],
])('the file name for %s is safe', (name, expected) => {
    expect(buildFileName([name, '2027-01-11'], 'pdf')).toBe(expected);
});
