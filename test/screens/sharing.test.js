import { screen } from 'expo-router/testing-library';
import { BACKUP_TEXT } from '../support/backups';
import { expectTexts, pressByIds, renderApp } from '../support/renderApp';
import { launchChartingApp } from '../support/testApp';

let app;
beforeEach(async () => {
    app = await launchChartingApp();
    await app.recordPitches([1]);
});

test.each([
    [['tab-summary', 'share-snapshot'], 'Mittmark-Sam-Reed-bullpen-2027-01-11.png'],
    [['tab-summary', 'share-session-report'], 'Mittmark-Sam-Reed-bullpen-2027-01-11.pdf'],
    [['share-pitcher-report'], 'Mittmark-Sam-Reed-report-2027-01-11.pdf'],
    [['open-settings', 'export-backup'], 'Mittmark-backup-2027-01-11.json'],
])('%j shares %s without the photo permission', async (testIds, fileName) => {
    app.services.album.permission = 'denied';
    await renderApp(app);
    await pressByIds(...testIds);
    expect(app.services.shareSheet.sharedFiles).toMatchObject([{ fileName }]);
});

test('a report uses the chosen paper', async () => {
    await renderApp(app);
    await pressByIds('open-settings', 'paper-A4', 'back', 'share-pitcher-report');
    expect(app.services.shareSheet.sharedFiles).toMatchObject([{ paperSize: 'A4' }]);
});

test('sharing the oldest session’s report leaves the question open', async () => {
    for (const day of [4, 5, 6, 7]) await app.chartSession(app.pitcherId, { date: `2027-01-0${day}` });
    await renderApp(app);
    await pressByIds('new-session', 'save', 'share-oldest-report');
    expect(app.services.shareSheet.sharedFiles).toMatchObject([{ fileName: 'Mittmark-Sam-Reed-bullpen-2027-01-04.pdf' }]);
    expectTexts({ 'dialog-message': 'The oldest session on Jan 4, 2027 will be removed' });
});

describe('Restore', () => {
    async function pickFile(text) {
        app.services.filePicker.text = text;
        await renderApp(app);
        await pressByIds('open-settings', 'restore-backup');
    }

    test('says what the file holds and what it replaces', async () => {
        await pickFile(BACKUP_TEXT);
        expectTexts({
            'dialog-message': /holds 2 pitchers \(Theo Marsh, Inés Calloway\).*1 pitcher \(Sam Reed\), 1 session, 1 pitch/,
        });
    });

    test('can be swapped back', async () => {
        await pickFile(BACKUP_TEXT);
        await pressByIds('confirm', 'swap-data', 'confirm', 'back');
        expectTexts({ 'pitcher-row': /Sam Reed/ });
    });

    test('names the cause of a refusal', async () => {
        await pickFile('Shopping list');
        expectTexts({ 'dialog-message': 'This file is not a Mittmark backup. Nothing was changed.' });
    });

    test('stays quiet when the picker is cancelled', async () => {
        await pickFile(null);
        expect(screen.queryByTestId('dialog-message')).toBeNull();
    });
});
