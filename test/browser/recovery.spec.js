import { chromium, expect } from '@playwright/test';
import { createDriver, test } from './support/driver';

const KILL_COUNT = 8;

async function launchProfile(options = {}) {
    const { launchOptions, baseURL, viewport, hasTouch } = test.info().project.use;
    const context = await chromium.launchPersistentContext(test.info().outputPath('profile'), {
        ...launchOptions,
        baseURL,
        viewport,
        hasTouch,
        ...options,
    });
    const page = await context.newPage();
    return { context, page, app: createDriver(page) };
}

/** Returns a function that sends SIGKILL to every process of the browser that this test launched. */
async function createBrowserKiller(context) {
    const devTools = await context.browser().newBrowserCDPSession();
    const { processInfo } = await devTools.send('SystemInfo.getProcessInfo');
    const browserProcessId = processInfo.find(({ type }) => type === 'browser').id;
    // Playwright starts the browser as the leader of its own process group.
    return () => Promise.all([context.waitForEvent('close'), process.kill(-browserProcessId, 'SIGKILL')]);
}

test(`no shown pitch is lost when the browser is killed mid-game, ${KILL_COUNT} times`, async () => {
    let shownCount = 0;
    for (let killIndex = 0; killIndex <= KILL_COUNT; killIndex++) {
        const { context, page, app } = await launchProfile();
        await (killIndex === 0 ? app.launchCharting() : app.launch());
        const storedCount = Number(await page.getByTestId('total-pitches').textContent());
        expect([shownCount, shownCount + 1]).toContain(storedCount);

        const killBrowser = await createBrowserKiller(context);
        await app.tapIds('pad-1', 'pad-9', 'pad-3');
        shownCount = storedCount + 3;
        await app.expectTexts({ 'total-pitches': String(shownCount) });
        // This pitch is being written as the browser dies.
        await page.getByTestId('pad-5').dispatchEvent('click');
        await (killIndex < KILL_COUNT ? killBrowser() : context.close());
    }
});

/** Charts zone 1, fails the file writes of zone 2, then taps zone 3 with working storage. */
async function chartAcrossStorageFailure(app, page, { throwsError }) {
    await app.launchCharting();
    await app.tapIds('pad-1');
    await app.expectTexts({ 'total-pitches': '1' });
    const [databaseWorker] = page.workers();
    await databaseWorker.evaluate((shouldThrow) => {
        const { prototype } = globalThis.FileSystemSyncAccessHandle;
        const { write } = prototype;
        globalThis.restoreWrites = () => void (prototype.write = write);
        prototype.write = () => {
            if (shouldThrow) throw new DOMException('Simulated full storage', 'QuotaExceededError');
            return 0;
        };
    }, throwsError);

    await app.tapIds('pad-2');
    await app.expectTexts({ toast: 'Pitch not saved', 'total-pitches': '1' });
    await databaseWorker.evaluate(() => globalThis.restoreWrites());
    // The End dialog opens only after the queued writes have settled.
    await app.tapIds('pad-3', 'end-session', 'cancel');
}

test('after an I/O error the next pitch is stored', async ({ app, page }) => {
    await chartAcrossStorageFailure(app, page, { throwsError: false });
    expect((await app.readStoredData()).pitches).toMatchObject([{ zone: 1 }, { zone: 3, seq: 2 }]);
});

test('after an exception inside SQLite no unstored pitch is shown', async ({ app, page }) => {
    await chartAcrossStorageFailure(app, page, { throwsError: true });
    const shownCount = Number(await page.getByTestId('total-pitches').textContent());
    expect((await app.readStoredData()).pitches).toHaveLength(shownCount);
});

test('a session keeps its date in another time zone', async () => {
    const east = await launchProfile({ timezoneId: 'Pacific/Kiritimati' });
    await east.app.launchCharting();
    const expectedDetails = await east.page.getByTestId('live-session-details').textContent();
    await east.app.tapIds('pad-1');
    await east.app.expectTexts({ 'total-pitches': '1' });
    await east.context.close();

    // Always a day behind Kiritimati.
    const west = await launchProfile({ timezoneId: 'Pacific/Honolulu' });
    await west.app.launch();
    await west.app.expectTexts({ 'live-session-details': expectedDetails });
    await west.context.close();
});

test('a database that will not open is set aside for a backup', async ({ app, page }) => {
    await app.launch('?sample');
    await page.goto('/?database=unavailable');
    await app.chooseFile('restore-backup', 'test/fixtures/backup-v1.json');
    await app.tapIds('confirm');
    await app.expectVisibleText('2 of 5');
    await app.launch();
    await app.expectVisibleText('2 of 5');
});
