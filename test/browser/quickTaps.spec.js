import { expect } from '@playwright/test';
import { createRandom } from '../../dev/sample/random';
import { PITCH_TYPES } from '../../src/domain/pitchTypes';
import { ZONES } from '../../src/domain/zones';
import { test } from './support/driver';

/** Long enough for a second action to show, if a double tap caused one. */
const SETTLE_TIMEOUT_MS = 1500;

async function getCenter(page, testId) {
    const locator = page.getByTestId(testId);
    await locator.tap({ trial: true });
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
}

/** Sends every touch at once, without waiting for the app in between. */
async function sendTaps(page, testIds) {
    const centers = {};
    for (const testId of new Set(testIds)) centers[testId] = await getCenter(page, testId);
    const devTools = await page.context().newCDPSession(page);
    const touches = testIds.flatMap((testId) => [
        { type: 'touchStart', touchPoints: [centers[testId]] },
        { type: 'touchEnd', touchPoints: [] },
    ]);
    await Promise.all(touches.map((touch) => devTools.send('Input.dispatchTouchEvent', touch)));
}

const doubleTap = (page, testId) => sendTaps(page, [testId, testId]);

function generateTaps(pitchTapCount) {
    const random = createRandom(7);
    const testIds = [];
    const expectedPitches = [];
    let type = 'FB';
    for (let index = 0; index < pitchTapCount; index++) {
        if (random.nextFraction() < 0.3) {
            type = random.pickItem(PITCH_TYPES);
            testIds.push(`type-${type}`);
        }
        const usesToggle = random.nextFraction() < 0.2;
        if (usesToggle) testIds.push('strike-toggle');
        const zone = random.pickItem(ZONES);
        testIds.push(`pad-${zone}`);
        expectedPitches.push({ seq: expectedPitches.length + 1, type, zone, isStrike: usesToggle || zone <= 4 });
        if (random.nextFraction() < 0.1) {
            testIds.push('undo');
            expectedPitches.pop();
        }
    }
    return { testIds, expectedPitches };
}

test('400 pitches with no pause, then End, are all stored in order', async ({ app, page }) => {
    const { testIds, expectedPitches } = generateTaps(400);
    await app.launchCharting();
    await sendTaps(page, [...testIds, 'end-session']);
    await app.tapIds('confirm');
    await app.expectTexts({ 'summary-pitches': String(expectedPitches.length) });
    expect((await app.readStoredData()).pitches).toMatchObject(expectedPitches);
});

test.describe('a double tap', () => {
    test.beforeEach(({ app }) => app.launch('?sample'));

    test('on Save adds one pitcher', async ({ app, page }) => {
        await app.tapIds('delete-pitcher', 'confirm', 'add-pitcher');
        await app.fillField('pitcher-name', 'Lee');
        await doubleTap(page, 'save');
        await page.waitForTimeout(SETTLE_TIMEOUT_MS);
        await expect(app.getPitcherRow('Lee')).toHaveCount(1);
    });

    test('on End asks once', async ({ app, page }) => {
        await app.tapIds('tab-play');
        await doubleTap(page, 'end-session');
        await app.tapIds('cancel');
        await page.waitForTimeout(SETTLE_TIMEOUT_MS);
        await expect(page.getByRole('dialog')).toHaveCount(0);
    });

    test('on Confirm does not answer the next question', async ({ app, page }) => {
        await app.tapIds('new-session', 'save');
        await doubleTap(page, 'confirm');
        await page.waitForTimeout(SETTLE_TIMEOUT_MS);
        await app.expectVisibleText('End the open session?');
    });

    test('on a dialog over the pad records no pitch', async ({ app, page }) => {
        await app.tapIds('tab-play', 'enter-speed', 'digit-5');
        await doubleTap(page, 'digit-5');
        await page.waitForTimeout(SETTLE_TIMEOUT_MS);
        await app.expectTexts({ 'total-pitches': '61', 'enter-speed': '55mph' });
    });

    for (const testId of ['save-snapshot', 'share-snapshot', 'share-session-report']) {
        test(`on ${testId} delivers one file`, async ({ app, page }) => {
            const downloads = [];
            page.on('download', (download) => downloads.push(download));
            await app.tapIds('tab-summary');
            await Promise.all([page.waitForEvent('download'), doubleTap(page, testId)]);
            await page.waitForTimeout(SETTLE_TIMEOUT_MS);
            expect(downloads).toHaveLength(1);
        });
    }
});
