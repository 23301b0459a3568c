import { expect } from '@playwright/test';
import { source as axeSource } from 'axe-core';
import { test } from './support/driver';
import { openScreen, SCREENS } from './support/screens';

async function findSeriousViolations(page) {
    await page.evaluate(axeSource);
    const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function findSmallTargets(page) {
    return page
        .locator('[role=button], [role=radio], [role=switch], [role=tab]')
        .evaluateAll((elements) =>
            elements
                .filter(({ offsetWidth, offsetHeight }) => offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 44)
                .map((element) => element.ariaLabel ?? element.textContent)
        );
}

test.use({ viewport: { width: 375, height: 667 } });

for (const colorScheme of ['light', 'dark']) {
    test.describe(colorScheme, () => {
        test.use({ colorScheme });
        for (const screen of SCREENS) {
            test(`${screen.name} is accessible`, async ({ page }) => {
                await openScreen(page, screen);
                expect.soft(await findSmallTargets(page)).toEqual([]);
                expect.soft(await findSeriousViolations(page)).toEqual([]);
            });
        }
    });
}
