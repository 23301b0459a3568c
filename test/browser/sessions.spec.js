import { expect } from '@playwright/test';
import { test } from './support/driver';

async function swipeLeft(page, locator) {
    const { x, y, width, height } = await locator.boundingBox();
    const devTools = await page.context().newCDPSession(page);
    const getPoints = (distance) => [{ x: x + width - 20 - distance, y: y + height / 2 }];
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getPoints(0) });
    for (let distance = 20; distance <= 200; distance += 20) {
        await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getPoints(distance) });
    }
    // Stops before lifting: Chromium spends the first tap after a fling on ending it.
    await page.waitForTimeout(200);
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(({ app }) => app.launch('?sample'));

test('a swipe reveals Edit', async ({ app, page }) => {
    await swipeLeft(page, app.getPitcherRow('Theo Marsh'));
    await page.getByTestId('swipe-edit').click();
    await expect(page.getByTestId('pitcher-name')).toHaveValue('Theo Marsh');
});

test('a swipe reveals Delete', async ({ app, page }) => {
    await swipeLeft(page, app.getPitcherRow('Theo Marsh'));
    await page.getByTestId('swipe-delete').click();
    await app.tapIds('confirm');
    await app.expectVisibleText('3 of 5');
});

test('cancelling the last question leaves the open session open', async ({ app }) => {
    await app.tapIds('new-session', 'kind-bullpen', 'save', 'confirm');
    await app.expectVisibleText(/The oldest session/);
    await app.tapIds('cancel');
    await app.launch();
    await app.expectTexts({ 'session-row': [/61 pitches · Open/, /40/, /66/, /30/, /58/] });
});

test('an older session opens in Summary and Zone, with a way back', async ({ app, page }) => {
    await app.tapIds('tab-summary');
    await page.getByTestId('compare-row').nth(2).tap();
    await app.expectTexts({ 'summary-pitches': '66' });
    await app.tapIds('tab-zone');
    await app.expectVisibleText(/All types · 66 pitches/);
    await page.getByRole('button', { name: 'Back to current session' }).tap();
    await app.expectVisibleText(/All types · 61 pitches/);
});

test('the date of a stored session is editable', async ({ app, page }) => {
    await page.getByTestId('edit-session').last().tap();
    await app.tapIds('date-field', 'previous-month', 'day-1', 'save');
    await expect(page.getByTestId('session-row').filter({ hasText: '58 pitches' })).toContainText(' 1, ');
});

test('a full album reports that the snapshot was not saved', async ({ app }) => {
    await app.launch('?album=full');
    await app.tapIds('tab-zone', 'save-zone-snapshot');
    await app.expectVisibleText('Snapshot not saved');
});

test('a name in any script survives a relaunch', async ({ app }) => {
    const name = `Zoë <b>O'Neil</b> 投手 😀`;
    await app.addPitcher(name);
    await app.launch();
    await app.expectVisibleText(name);
});

test('a second browser tab says why it cannot open', async ({ context }) => {
    const secondPage = await context.newPage();
    await secondPage.goto('/');
    await expect(secondPage.getByRole('alert')).toContainText('open in another tab');
});
