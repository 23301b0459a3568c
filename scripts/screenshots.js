import { test } from '@playwright/test';
import { openScreen, SCREENS } from '../test/browser/support/screens';

const VIEWPORTS = [
    { width: 375, height: 667 },
    { width: 390, height: 844 },
    { width: 1024, height: 768 },
];

for (const viewport of VIEWPORTS) {
    for (const colorScheme of ['light', 'dark']) {
        const variant = `${viewport.width}x${viewport.height}-${colorScheme}`;
        test.describe(variant, () => {
            test.use({ viewport, colorScheme });
            for (const screen of SCREENS) {
                test(screen.name, async ({ page }) => {
                    await openScreen(page, screen);
                    await page.screenshot({ path: `dist/screenshots/${variant}/${screen.name}.png` });
                });
            }
        });
    }
}
