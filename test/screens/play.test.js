import { screen } from 'expo-router/testing-library';
import { setCurrentPitcher } from '../../src/state/appState/appStateThunks';
import { LIGHT_COLORS } from '../../src/styles/palette';
import { advanceTime, expectTexts, pressByIds, renderApp } from '../support/renderApp';
import { launchChartingApp, launchTestApp, rejectWrites } from '../support/testApp';

test('a session started from Play Ball counts its pitches', async () => {
    const app = await launchTestApp();
    await app.addPitcher();
    await renderApp(app);
    await pressByIds('tab-play', 'start-session', 'kind-bullpen', 'save', 'pad-2', 'type-CB', 'pad-9');
    expectTexts({
        'total-pitches': '2',
        'total-strikes': '1',
        'total-strike-pct': '50.0%',
        'last-pitch': '#2 · CB · low right · Ball',
    });
});

test('a relaunch restores the tab, the session and the type', async () => {
    const app = await launchChartingApp();
    await renderApp(app);
    await pressByIds('tab-play', 'type-SL', 'pad-1');
    screen.unmount();
    await renderApp(app);
    expectTexts({ 'live-pitcher': 'Sam Reed', 'total-pitches': '1' });
    expect(screen.getByTestId('type-SL')).toBeChecked();
});

test.each([
    ['pad-1', LIGHT_COLORS.strike],
    ['pad-9', LIGHT_COLORS.ball],
])('%s flashes %s briefly', async (testId, backgroundColor) => {
    await renderApp(await launchChartingApp(), '/play');
    await pressByIds(testId);
    expect(screen.getByTestId(testId)).toHaveStyle({ backgroundColor });
    await advanceTime(1000);
    expect(screen.getByTestId(testId)).not.toHaveStyle({ backgroundColor });
});

test('a failed write shows an error beside the old totals', async () => {
    const app = await launchChartingApp();
    await renderApp(app, '/play');
    await pressByIds('pad-1');
    rejectWrites(app);
    await pressByIds('pad-2');
    expectTexts({ toast: 'Pitch not saved', 'total-pitches': '1' });
});

test('another pitcher’s open session can be resumed', async () => {
    const app = await launchChartingApp();
    await app.dispatch(setCurrentPitcher(await app.addPitcher({ name: 'Lee' })));
    await renderApp(app, '/play');
    expect(screen.getByText('Sam Reed’s session is open')).toBeOnTheScreen();
    await pressByIds('resume-session');
    expectTexts({ 'live-pitcher': 'Sam Reed' });
});

test('ending another pitcher’s session leaves the chosen pitcher ready to start', async () => {
    const app = await launchChartingApp();
    await app.dispatch(setCurrentPitcher(await app.addPitcher({ name: 'Lee' })));
    await renderApp(app, '/play');
    await pressByIds('end-session', 'confirm', 'start-session', 'save');
    expectTexts({ 'live-pitcher': 'Lee' });
});

test('a dialog hides the pad from screen readers', async () => {
    await renderApp(await launchChartingApp(), '/play');
    await pressByIds('end-session');
    expect(screen.queryByRole('button', { name: 'Zone 9, low right, ball' })).toBeNull();
    await pressByIds('cancel');
    expect(screen.getByRole('button', { name: 'Zone 9, low right, ball' })).toBeOnTheScreen();
});

test('End session goes to Summary', async () => {
    await renderApp(await launchChartingApp(), '/play');
    await pressByIds('pad-1', 'pad-9', 'end-session', 'confirm');
    expectTexts({ 'summary-pitches': '2', 'summary-balls': '1' });
});

test('ending an empty session gives notice that it is discarded', async () => {
    await renderApp(await launchChartingApp(), '/play');
    await pressByIds('end-session');
    expect(screen.getByText('No pitches were recorded, so this session will be discarded.')).toBeOnTheScreen();
});

test('a tab that was hidden shows the pitches recorded since', async () => {
    await renderApp(await launchChartingApp(), '/zone');
    expect(screen.getByText('No pitches recorded yet')).toBeOnTheScreen();
    await pressByIds('tab-play', 'pad-3', 'tab-zone');
    expectTexts({ 'cell-3-count': '1', 'cell-3-pct': '100.0%' });
});

describe('a session last used on Monday at 18:00', () => {
    const PROMPT_TITLE = 'Continue this session?';

    async function renderAt(time) {
        const app = await launchChartingApp();
        await app.recordPitches([1]);
        app.services.setCurrentTime(time);
        await renderApp(app, '/play');
        return app;
    }

    test('is not questioned at midnight, under six hours later', async () => {
        await renderAt(new Date(2027, 0, 12, 0));
        expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
    });

    test('is questioned only once the next morning', async () => {
        const app = await renderAt(new Date(2027, 0, 12, 9));
        expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
        await pressByIds('cancel');
        screen.unmount();
        await renderApp(app, '/play');
        expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
    });

    test('is not continued by a tap outside the question', async () => {
        await renderAt(new Date(2027, 0, 12, 9));
        expect(screen.getByTestId('modal-backdrop', { includeHiddenElements: true })).toBeDisabled();
    });

    test('can make way for today’s session', async () => {
        await renderAt(new Date(2027, 0, 12, 9));
        await pressByIds('confirm', 'kind-bullpen', 'save', 'confirm');
        expectTexts({ 'live-session-details': 'Bullpen · Jan 12, 2027', 'total-pitches': '0' });
    });
});
