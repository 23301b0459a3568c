import * as expoFont from 'expo-font';
import { screen } from 'expo-router/testing-library';
import { resolvePlan } from '../../src/domain/plans/plan';
import { STARTER_PLANS } from '../../src/domain/plans/starterPlans';
import { updateSettings } from '../../src/state/settings/settingsThunks';
import { openNodeConnection } from '../standIns/nodeConnection';
import { createTestServices } from '../standIns/services';
import { BACKUP_TEXT } from '../support/backups';
import { buildPitcher } from '../support/builders';
import { advanceTime, expectTexts, pressByIds, renderApp } from '../support/renderApp';
import { launchChartingApp } from '../support/testApp';

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: jest.fn() }));

beforeEach(() => {
    expoFont.useFonts.mockReturnValue([true, null]);
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

test.each([
    ['throws', () => JSON.parse('{')],
    ['rejects', () => Promise.reject(new Error('Simulated device failure'))],
    ['never settles', () => new Promise(() => undefined)],
])('pitches are counted while every sound, haptic and voice call %s', async (_name, failCall) => {
    const app = await launchChartingApp({ plan: resolvePlan(STARTER_PLANS[0], buildPitcher()) });
    await app.dispatch(updateSettings({ isSpeechOn: true }));
    const failingServices = {
        sound: { preload: failCall, play: failCall },
        haptics: { play: failCall },
        voice: { speak: failCall },
        announceText: failCall,
    };
    await renderApp({ services: { ...app.services, ...failingServices } }, '/play');
    await pressByIds('pad-1', 'pad-9');
    expectTexts({ 'total-pitches': '2' });
    expect(screen.queryByTestId('toast')).toBeNull();
});

test('pitches are counted when the fonts fail to load', async () => {
    expoFont.useFonts.mockReturnValue([false, new Error('Simulated font failure')]);
    await renderApp(await launchChartingApp(), '/play');
    await pressByIds('pad-1');
    expectTexts({ 'total-pitches': '1' });
});

test('a session that crosses midnight keeps its date', async () => {
    const app = await launchChartingApp({ kind: 'game' }, { level: '11-12' });
    await renderApp(app, '/play');
    await pressByIds('pad-1');
    app.services.setCurrentTime(new Date(2027, 0, 12, 0, 1));
    await advanceTime(60_000);
    await pressByIds('pad-1');
    expectTexts({ 'live-session-details': 'Game · Jan 11, 2027', 'workload-total': '2 of 85 on Jan 11' });
});

describe('a database from a newer version', () => {
    let services;
    let isNewer;
    beforeEach(async () => {
        isNewer = true;
        services = createTestServices();
        services.databaseFile = {
            async open() {
                const connection = openNodeConnection();
                if (isNewer) connection.driver.pragma('user_version = 99');
                return connection;
            },
            setAside: jest.fn(async () => void (isNewer = false)),
        };
        await renderApp({ services });
    });

    test('is explained instead of the splash screen', () => {
        expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
        expect(services.display.isSplashVisible).toBe(false);
    });

    test('can be tried again', async () => {
        isNewer = false;
        await pressByIds('retry');
        expect(await screen.findByText('No pitchers yet')).toBeOnTheScreen();
    });

    test.each([
        ['a cancelled', BACKUP_TEXT],
        ['an invalid', '{}'],
    ])('is not set aside for %s restore', async (_name, text) => {
        services.filePicker.text = text;
        await pressByIds('restore-backup', 'cancel');
        expect(services.databaseFile.setAside).not.toHaveBeenCalled();
    });

    test('can be set aside for a backup', async () => {
        services.filePicker.text = BACKUP_TEXT;
        await pressByIds('restore-backup', 'confirm');
        expect(await screen.findByText('2 of 5')).toBeOnTheScreen();
    });
});
