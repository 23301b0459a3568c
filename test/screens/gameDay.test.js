import { screen } from 'expo-router/testing-library';
import { repeatValue } from '../support/builders';
import { advanceTime, expectTexts, pressByIds, pressElement, renderApp, typeText } from '../support/renderApp';
import { launchChartingApp, launchTestApp } from '../support/testApp';

async function renderRestingPitcher() {
    const app = await launchTestApp();
    await app.chartSession(await app.addPitcher({ level: '11-12' }), { kind: 'game', tracksCount: true }, repeatValue(20, 1));
    await renderApp(app);
    return app;
}

test('a pitch is corrected from the log', async () => {
    await renderApp(await launchChartingApp(), '/play');
    await pressByIds('pad-1', 'pad-2', 'open-live-log');
    await pressElement(screen.getByText('#1 · FB · upper left · Strike'));
    await pressByIds('edit-type-CH', 'pick-zone-9', 'confirm');
    expect(screen.getByText('#1 · CH · low right · Ball')).toBeOnTheScreen();
});

test('a pitch is deleted from the log', async () => {
    await renderApp(await launchChartingApp(), '/play');
    await pressByIds('pad-1', 'pad-9', 'open-live-log');
    await pressElement(screen.getByText(/^#1 /));
    await pressByIds('delete-pitch', 'confirm', 'back');
    expectTexts({ 'last-pitch': '#1 · FB · low right · Ball' });
});

test('an event is deleted from the log', async () => {
    await renderApp(await launchChartingApp({ kind: 'game', tracksCount: true }), '/play');
    await pressByIds('pad-1', 'end-inning', 'pad-9', 'open-live-log', 'delete-event', 'confirm', 'back');
    expectTexts({ count: '1-1' });
});

test('the log of a complete session has no buttons', async () => {
    await renderRestingPitcher();
    await pressByIds('tab-summary', 'open-log');
    expect(screen.getAllByRole('button')).toEqual([screen.getByTestId('back')]);
});

test('a session without the count shows no batters', async () => {
    await renderApp(await launchChartingApp({ kind: 'game' }), '/summary');
    expect(screen.queryByTestId('summary-batters')).toBeNull();
});

test('Track the count is as last used', async () => {
    await renderRestingPitcher();
    await pressByIds('new-session');
    expect(screen.getByTestId('track-count')).toBeChecked();
});

test('a game for a resting pitcher warns and does not block', async () => {
    await renderRestingPitcher();
    await pressByIds('new-session', 'save');
    expect(screen.getByText(/back Tue, Jan 12.*Pitch Smart.*League rules may differ/)).toBeOnTheScreen();
    await pressByIds('confirm', 'pad-1');
    expectTexts({ 'workload-total': '21 of 85 today', 'workload-advice': 'Should be resting' });
});

test('availability changes the next morning without a relaunch', async () => {
    const app = await renderRestingPitcher();
    app.services.setCurrentTime(new Date(2027, 0, 12, 7));
    await advanceTime(30_000);
    expectTexts({ availability: 'Available' });
});

test('rest still applies when a time zone change moves today before the game', async () => {
    const app = await renderRestingPitcher();
    app.services.setCurrentTime(new Date(2027, 0, 10, 23));
    await advanceTime(30_000);
    expectTexts({ availability: 'Resting · back Tue, Jan 12' });
});

test('the official count changes the rest', async () => {
    await renderRestingPitcher();
    await pressByIds('edit-session');
    typeText('official-count', ' ２１ ');
    await pressByIds('save');
    expectTexts({ availability: 'Resting · back Wed, Jan 13', 'session-row': /20 pitches/ });
});

test('uncharted pitches can be added, changed and removed', async () => {
    await renderRestingPitcher();
    await pressByIds('open-workload', 'add-workload');
    typeText('workload-pitches', '10');
    await pressByIds('save', 'workload-row');
    typeText('workload-pitches', '12');
    await pressByIds('save');
    expectTexts({ 'workload-row': /Jan 11, 2027 · 12 pitches/ });
    await pressByIds('workload-row', 'delete-workload', 'confirm');
    expect(screen.getByText('None for Sam Reed')).toBeOnTheScreen();
});

test('cancelling the sixth-session question cancels the change of pitcher', async () => {
    const app = await launchTestApp();
    const relieverId = await app.addPitcher({ name: 'Lee' });
    for (let index = 0; index < 5; index++) await app.chartSession(relieverId);
    await app.startSession(await app.addPitcher(), { kind: 'game' });
    await renderApp(app, '/play');
    await pressByIds('pad-1', 'change-pitcher', 'reliever-row', 'confirm');
    expect(screen.getByText('The oldest session on Jan 11, 2027 will be removed')).toBeOnTheScreen();
    await pressByIds('cancel');
    expectTexts({ 'live-pitcher': 'Sam Reed', 'total-pitches': '1' });
});

test('a new game warns when a time zone change moves today before the last game', async () => {
    const app = await renderRestingPitcher();
    app.services.setCurrentTime(new Date(2027, 0, 10, 23));
    await pressByIds('new-session', 'save');
    expect(screen.getByText('Sam Reed should be resting')).toBeOnTheScreen();
});

test('the count and the inning can be set by hand', async () => {
    await renderApp(await launchChartingApp({ kind: 'game', tracksCount: true }), '/play');
    await pressByIds('edit-situation', 'set-balls-3', 'set-strikes-1', 'inning-increase', 'confirm');
    expectTexts({ count: '3-1', 'edit-situation': /Inning 2/ });
});

test.each([
    ['next-batter', '0'],
    ['intentional-walk', '1'],
])('%s gives one batter and %s walks', async (testId, walkCount) => {
    await renderApp(await launchChartingApp({ kind: 'game', tracksCount: true }), '/play');
    await pressByIds('edit-situation', testId, 'tab-summary');
    expectTexts({ 'summary-batters': '1', 'summary-walks': walkCount });
});

test.each([
    [[], 'Resting · back Tue, Jan 12'],
    [['never-thrown'], 'Available'],
])('deleting a game with %j leaves "%s"', async (testIds, expected) => {
    await renderRestingPitcher();
    await pressByIds('edit-session', 'delete-session', ...testIds, 'confirm');
    expectTexts({ availability: expected });
});
