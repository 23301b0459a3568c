import { test } from '@playwright/test';
import { openScreen, SCREENS } from '../test/browser/support/screens';

const VIEWPORTS = [
    { width: 375, height: 667 },
    { width: 390, height: 844 },
    { width: 1024, height: 768 },
];

for (const viewport of VIEWPORTS) {
    const size = `${viewport.width}x${viewport.height}`;
    test.describe(size, () => {
        test.use({ viewport });
        for (const screen of SCREENS) {
            test(screen.name, async ({ page }) => {
                await openScreen(page, screen);
                for (const colorScheme of ['light', 'dark']) {
                    await page.emulateMedia({ colorScheme });
                    await page.waitForTimeout(250);
                    await page.screenshot({ path: `dist/screenshots/${size}-${colorScheme}/${screen.name}.png` });
                }
            });
        }
    });
}
