import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { BACKUP_FORMAT_VERSION, InvalidBackupError } from '../../src/domain/backup/format';
import { parseBackup, readBackupFile } from '../../src/domain/backup/parse';
import { readReplacedData, restoreData, shareBackup } from '../../src/state/backup/backupThunks';
import { sharePitcherReport } from '../../src/state/sharing/sharingThunks';
import { BACKUP_TEXT, editBackup, normalizeData } from '../support/backups';
import { buildFile } from '../support/builders';
import { actionSteps, runStep } from '../support/randomActions';
import { launchChartingApp, launchTestApp } from '../support/testApp';

async function exportBackup(app) {
    await app.dispatch(shareBackup());
    return app.services.shareSheet.sharedFiles.at(-1).content;
}

const removeTimestamp = (text) => text.replace(/"createdAt": .*/, '');

test.each(Array.from({ length: BACKUP_FORMAT_VERSION }, (_, index) => index + 1))(
    'a backup of format version %i restores whole',
    async (version) => {
        const text = readFileSync(`test/fixtures/backup-v${version}.json`, 'utf8');
        const { format, formatVersion, createdAt, ...expectedData } = JSON.parse(text);
        const app = await launchTestApp();
        await app.dispatch(restoreData(parseBackup(text).data));
        expect(await app.readStoredData()).toMatchObject(expectedData);
    }
);

test('swapping twice returns each set of data in turn', async () => {
    const app = await launchChartingApp();
    await app.recordPitches([1, 9]);
    const originalData = await app.readStoredData();
    await app.dispatch(restoreData(parseBackup(BACKUP_TEXT).data));
    await app.recordPitches([5]);
    const restoredData = await app.readStoredData();

    for (const expectedData of [originalData, restoredData]) {
        await app.dispatch(restoreData((await app.dispatch(readReplacedData())).data));
        expect(await app.readStoredData()).toEqual(expectedData);
    }
});

test('back up, restore into an empty app and back up gives the same file for any reachable state', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const property = fc.asyncProperty(actionSteps, async (steps) => {
        let app = await launchTestApp();
        for (const step of steps) app = await runStep(app, step);
        const text = await exportBackup(app);

        const emptyApp = await launchTestApp();
        await emptyApp.dispatch(restoreData((await readBackupFile(buildFile(text))).data));
        expect(removeTimestamp(await exportBackup(emptyApp))).toBe(removeTimestamp(text));
    });
    await fc.assert(property, { seed: 6, numRuns: 40 });
});

/** Returns a `[container, key]` pair for every value in a JSON tree. */
function listSlots(node) {
    if (node === null || typeof node !== 'object') return [];
    return Object.keys(node).flatMap((key) => [[node, key], ...listSlots(node[key])]);
}

const valueMutation = fc
    .tuple(
        fc.nat(),
        fc.nat(),
        fc.option(fc.oneof(fc.jsonValue(), fc.integer({ min: -1, max: 14 }), fc.constant(undefined)), { freq: 2, nil: 'copy' })
    )
    .map(([targetIndex, sourceIndex, value]) =>
        editBackup((backup) => {
            const slots = listSlots(backup);
            const [container, key] = slots[targetIndex % slots.length];
            // A value from the same field of another row passes the schema, and so tests the rules.
            const sources = slots.filter(([, otherKey]) => otherKey === key);
            container[key] = value === 'copy' ? structuredClone(sources[sourceIndex % sources.length][0][key]) : value;
        })
    );

const byteMutation = fc
    .tuple(fc.nat(BACKUP_TEXT.length), fc.nat(3), fc.uint8Array({ maxLength: 2 }))
    .map(([offset, deleteCount, inserted]) => {
        const bytes = Buffer.from(BACKUP_TEXT);
        return Buffer.concat([bytes.subarray(0, offset), inserted, bytes.subarray(offset + deleteCount)]);
    });

test('a mutated backup is either refused with a cause or restored whole and usable', async () => {
    const app = await launchTestApp();
    let restoredCount = 0;
    const property = fc.asyncProperty(fc.oneof(valueMutation, byteMutation), async (content) => {
        const result = await readBackupFile(buildFile(content)).catch((error) => error);
        if (!result.data) return expect(result).toBeInstanceOf(InvalidBackupError);

        restoredCount++;
        expect(await app.dispatch(restoreData(result.data))).toBe(true);
        expect(normalizeData(await app.readStoredData())).toEqual(normalizeData(result.data));
        // The report computes every statistic.
        for (const pitcher of result.data.pitchers) expect(await app.dispatch(sharePitcherReport(pitcher))).toBe(true);
    });
    await fc.assert(property, { seed: 6, numRuns: 1500 });
    expect(restoredCount).toBeGreaterThan(100);
});
