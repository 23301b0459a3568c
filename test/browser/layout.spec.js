import { expect } from '@playwright/test';
import { test } from './support/driver';

const PHONES = [
    { viewport: { width: 375, height: 667 }, insets: { top: 20, bottom: 0 } },
    { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];

const SETUPS = [
    { name: 'plain bullpen', optionIds: ['kind-bullpen'], actionIds: [], minCellSide: 64 },
    {
        name: 'bullpen with targets',
        optionIds: ['kind-bullpen', 'use-targets'],
        actionIds: ['set-target', 'pad-9', 'pad-9'],
        minCellSide: 64,
    },
    {
        name: 'bullpen with every option',
        optionIds: ['kind-bullpen', 'use-targets', 'record-speed', 'follow-plan'],
        actionIds: ['repeat-step', ...Array(6).fill('skip-step'), 'set-target'],
        minCellSide: 56,
    },
    {
        name: 'game with every option',
        optionIds: ['kind-game', 'track-count', 'record-speed'],
        actionIds: ['call-swing', 'flip', 'call-hitBatter', 'end-inning'],
        minCellSide: 56,
    },
];

const LONG_NAME = 'Maximiliana Featherstonehaughs';

function findOverflowingElements(page) {
    return page
        .locator('html, [data-testid=live-session], [data-testid=live-session] *')
        .evaluateAll((elements) =>
            elements
                .filter(
                    (element) => element.scrollHeight > element.clientHeight + 2 || element.scrollWidth > element.clientWidth + 1
                )
                .map((element) => element.textContent)
        );
}

for (const { viewport, insets } of PHONES) {
    test.describe(`Play Ball at ${viewport.width}×${viewport.height}`, () => {
        test.use({ viewport });

        for (const { name, optionIds, actionIds, minCellSide } of SETUPS) {
            test(`${name}: everything fits around a pad that never moves`, async ({ app, page }) => {
                const devTools = await page.context().newCDPSession(page);
                await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
                await app.launch();
                await app.addPitcher(LONG_NAME, 'level-11-12');
                await app.addPitcher('Reliever');
                await app.startSession(LONG_NAME, ...optionIds);
                const getBox = (testId) => page.getByTestId(testId).boundingBox();
                const initialBox = await getBox('pad-9');

                expect((await getBox('end-session')).y).toBeGreaterThanOrEqual(insets.top);
                expect(Math.min(initialBox.width, initialBox.height)).toBeGreaterThanOrEqual(minCellSide);
                for (const testId of ['type-CH', 'pad-1', 'pad-2', 'strike-toggle', 'pad-7', 'pad-9', 'undo', ...actionIds]) {
                    await app.tapIds(testId);
                    expect(await getBox('pad-9')).toEqual(initialBox);
                    expect(await findOverflowingElements(page)).toEqual([]);
                }
            });
        }
    });
}

for (const viewport of [
    { width: 1024, height: 768 },
    { width: 768, height: 1024 },
]) {
    test(`a ${viewport.width}-point tablet shows the live heat grid beside the pad`, async ({ app, page }) => {
        await page.setViewportSize(viewport);
        await app.launchCharting();
        await app.tapIds('pad-3');
        await app.expectTexts({ 'live-cell-3-count': '1', 'live-type-row-FB': /100\.0%/ });
        expect(await findOverflowingElements(page)).toEqual([]);
    });
}
