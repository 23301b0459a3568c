import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { generateAppData } from '../../dev/sample/generateAppData';
import { serializeBackup } from '../../src/domain/backup/format';
import { test } from './support/driver';

const NAME = `<b>Wm. "Mo" O'Wow</b> & Müller`;
const COMMENT = '<script>document.write("x")</script> Wind blowing out & a "tight" zone. '.repeat(3).slice(0, 200);

const OUTINGS = {
    game: { kind: 'game', pitchCount: 104, comment: COMMENT, tracksCount: true, recordsSpeed: true },
    bullpen: { kind: 'bullpen', pitchCount: 1 },
};

async function openReport(app, page, outing, testIds) {
    const now = new Date();
    const data = generateAppData([{ details: { name: NAME }, outings: [{ ...outing, daysAgo: 1 }] }], now, 3);
    const buffer = Buffer.from(serializeBackup({ createdAt: now.toISOString(), data }));
    await app.launch();
    await app.restoreBackup({ name: 'attachment', mimeType: 'application/octet-stream', buffer });
    await app.tapIds(...testIds.slice(0, -1));
    const download = await app.downloadFile(testIds.at(-1));
    const reportPage = await page.context().newPage();
    await reportPage.setContent(readFileSync(await download.path(), 'utf8'));
    return reportPage;
}

const REPORTS = [
    { name: 'session', testIds: ['tab-summary', 'share-session-report'], pageCount: 1 },
    { name: 'pitcher', testIds: ['share-pitcher-report'], pageCount: 2 },
];

for (const { name, testIds, pageCount } of REPORTS) {
    for (const outing of Object.values(OUTINGS)) {
        test(`the ${name} report of a ${outing.pitchCount}-pitch ${outing.kind} has a page count of ${pageCount}`, async ({
            app,
            page,
        }) => {
            const reportPage = await openReport(app, page, outing, testIds);
            for (const format of ['Letter', 'A4']) {
                const pdf = await reportPage.pdf({ format, path: `dist/reports/${name}-${outing.kind}-${format}.pdf` });
                expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(pageCount);
            }
        });
    }

    test(`names and comments stay text in the ${name} report`, async ({ app, page }) => {
        const reportPage = await openReport(app, page, OUTINGS.game, testIds);
        await expect(reportPage.locator('h1').first()).toHaveText(NAME);
        await expect(reportPage.locator('body')).toContainText(COMMENT);
    });
}

test('the fullest session page also fits Letter at the 1.25 pixels a point that WebKit prints with', async ({ app, page }) => {
    const reportPage = await openReport(app, page, OUTINGS.game, REPORTS[0].testIds);
    await reportPage.setViewportSize({ width: 685, height: 910 });
    expect((await reportPage.locator('body').boundingBox()).height).toBeLessThan(880);
});
