import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import * as heatMap from '../../src/domain/statistics/heatMap';
import { DARK_COLORS } from '../../src/styles/palette';
import { expectTexts, pressByIds, renderApp, typeText } from '../support/renderApp';
import { launchChartingApp, launchTestApp } from '../support/testApp';

test('the splash screen stays while the database is opening', async () => {
    const { services } = await launchTestApp();
    services.databaseFile.open = () => new Promise(() => undefined);
    await renderApp({ services });
    expect(services.display.isSplashVisible).toBe(true);
});

test('the splash screen goes once the last tab is shown', async () => {
    const app = await launchTestApp();
    await renderApp(app);
    expect(app.services.display.isSplashVisible).toBe(false);
});

test('the screen stays awake only while a session is open on Play Ball', async () => {
    const app = await launchChartingApp();
    await renderApp(app);
    const states = [app.services.display.isKeptAwake];
    for (const testIds of [['tab-play'], ['tab-zone'], ['tab-play'], ['end-session', 'confirm']]) {
        await pressByIds(...testIds);
        states.push(app.services.display.isKeptAwake);
    }
    expect(states).toEqual([false, true, false, true, false]);
});

test('a recorded pitch is announced', async () => {
    const app = await launchChartingApp();
    await renderApp(app, '/play');
    await pressByIds('pad-9');
    expect(app.services.announcements).toEqual(['Ball. Fastball, low right. Pitch 1.']);
});

test.each([
    ['sound-setting', { sound: { played: [] }, haptics: { played: ['strike', 'ball'] } }],
    ['haptics-setting', { sound: { played: ['strike', 'ball'] }, haptics: { played: [] } }],
])('%s switches off only its own feedback', async (testId, expectedServices) => {
    const app = await launchChartingApp();
    await renderApp(app);
    await pressByIds('open-settings', testId, 'back', 'tab-play', 'pad-1', 'pad-9');
    expect(app.services).toMatchObject(expectedServices);
});

test('the Dark setting applies after a relaunch', async () => {
    const app = await launchTestApp();
    await renderApp(app);
    await pressByIds('open-settings', 'appearance-dark');
    screen.unmount();
    await renderApp(app);
    expect(screen.getByText('No pitchers yet')).toHaveStyle({ color: DARK_COLORS.text });
});

describe('a form with unsaved changes', () => {
    beforeEach(async () => {
        await renderApp(await launchTestApp());
        await pressByIds('add-pitcher');
        typeText('pitcher-name', 'Zoë');
    });

    test('stays if leaving is cancelled', async () => {
        await pressByIds('back', 'cancel');
        expect(screen.getByTestId('pitcher-name')).toHaveDisplayValue('Zoë');
    });

    test('is discarded on confirmation', async () => {
        await pressByIds('back', 'confirm');
        expect(screen.getByText('No pitchers yet')).toBeOnTheScreen();
    });

    test('can be saved from the header while the keyboard is up', async () => {
        const frame = { screenX: 0, screenY: 400, width: 390, height: 300 };
        act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: frame }));
        await pressByIds('header-save');
        expectTexts({ 'pitcher-count': '1 of 5' });
    });
});

test.each(['/no-such-page', '/pitcher/missing/edit', '/session/missing/edit'])('%s leads back to Pitchers', async (url) => {
    await renderApp(await launchTestApp(), url);
    await pressByIds('leave-not-found');
    expect(screen.getByText('No pitchers yet')).toBeOnTheScreen();
});

test('a render error offers a retry that loses nothing', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await renderApp(await launchChartingApp(), '/play');
    const failure = jest.spyOn(heatMap, 'computeHeatMap').mockImplementation(() => {
        throw new Error('Simulated render failure');
    });
    await pressByIds('pad-1', 'tab-zone');
    expect(screen.getByText(/Your data is safe/)).toBeOnTheScreen();
    failure.mockRestore();
    await pressByIds('retry', 'tab-play');
    expectTexts({ 'total-pitches': '1' });
});
