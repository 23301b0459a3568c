import { expectTexts, pressByIds, renderApp } from '../support/renderApp';
import { launchChartingApp } from '../support/testApp';

let services;
beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const app = await launchChartingApp();
    services = app.services;
    await app.recordPitches([1]);
    await renderApp(app, '/summary');
});

test('a snapshot is saved to the album', async () => {
    await pressByIds('save-snapshot');
    expect(services.album.savedUris).toEqual(['file:///capture.png']);
    expectTexts({ toast: 'Snapshot saved to your photos' });
});

test('a denied permission saves nothing', async () => {
    services.album.permission = 'denied';
    await pressByIds('save-snapshot');
    expect(services.album.savedUris).toEqual([]);
    expectTexts({ toast: 'Allow photo access in Settings to save snapshots' });
});

test('the permission message opens Settings', async () => {
    services.album.permission = 'denied';
    await pressByIds('save-snapshot', 'toast-action');
    expect(services.album.settingsOpenCount).toBe(1);
});

test('a storage failure is reported', async () => {
    services.album.isFull = true;
    await pressByIds('save-snapshot');
    expectTexts({ toast: 'Snapshot not saved' });
});

test('a capture failure is reported', async () => {
    services.capture.captureImage = () => Promise.reject(new Error('Simulated capture failure'));
    await pressByIds('save-snapshot');
    expectTexts({ toast: 'Snapshot not saved' });
});
