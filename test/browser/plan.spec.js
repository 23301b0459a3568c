import { test } from './support/driver';

test('a 25-pitch plan takes one tap a pitch, across an Undo and a relaunch', async ({ app, page }) => {
    async function tapMitt(firstSeq, lastSeq) {
        for (let seq = firstSeq; seq <= lastSeq; seq++) {
            await page
                .getByRole('button')
                .filter({ has: page.getByTestId('target-mitt') })
                .tap();
            await app.expectTexts({ 'total-pitches': String(seq) });
        }
    }

    await app.launch();
    await app.addPitcher('Sam Reed', 'throws-L');
    await app.tapIds('new-session', 'kind-bullpen', 'follow-plan');
    await page.getByTestId('plan-option').filter({ hasText: '25 pitches' }).tap();
    await app.tapIds('save');

    await tapMitt(1, 13);
    await app.tapIds('pad-5', 'undo');
    await app.expectTexts({ 'plan-call': 'Change-up, low, arm side', 'last-pitch': /^#13 / });
    await app.launch();
    await app.expectTexts({ 'plan-position': 'Pitch 4 of 4 · step 3 of 7' });
    await tapMitt(14, 25);
    await app.expectTexts({ 'plan-call': 'Plan complete' });

    await app.tapIds('tab-zone', 'filter-CH');
    await app.expectTexts({ 'on-target-pct': '100.0%', 'cell-4-count': '4' });
});
