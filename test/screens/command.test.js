import { screen } from 'expo-router/testing-library';
import { advanceTime, expectTexts, pressByIds, pressElement, renderApp, typeText } from '../support/renderApp';
import { launchChartingApp, launchTestApp } from '../support/testApp';

async function renderWithPitcher() {
    const app = await launchTestApp();
    await app.addPitcher();
    await renderApp(app);
    return app;
}

test('a relabelled button names the pitch on every tab', async () => {
    await renderWithPitcher();
    await pressByIds('edit-pitcher', 'pitch-labels', 'label-SL-Rise', 'save', 'new-session', 'save', 'type-SL', 'pad-5');
    expectTexts({ 'type-SL': 'Rise', 'last-pitch': '#1 · Rise · high left · Ball' });
    await pressByIds('tab-zone');
    expectTexts({ 'filter-SL': 'Rise' });
    await pressByIds('tab-summary');
    expectTexts({ 'type-row-SL': /^Rise/ });
});

test('speeds entered on the digit pad reach Summary', async () => {
    await renderApp(await launchChartingApp({ recordsSpeed: true }), '/play');
    await pressByIds('pad-1', 'enter-speed', 'digit-9', 'digit-8', 'digit-5');
    await advanceTime(700);
    await pressByIds('pad-1', 'enter-speed', 'digit-1', 'digit-0', 'digit-1');
    await advanceTime(700);
    await pressByIds('tab-summary');
    expect(screen.getByLabelText('Fastball, Timed 2, Avg mph 99.5, Top mph 101')).toBeOnTheScreen();
});

test('a speed out of range is refused', async () => {
    await renderApp(await launchChartingApp({ recordsSpeed: true }), '/play');
    await pressByIds('pad-1', 'enter-speed', 'digit-1', 'digit-5');
    expect(screen.getByText('Out of range. Enter 20 to 110')).toBeOnTheScreen();
});

test('the accuracy card obeys the filter', async () => {
    await renderApp(await launchChartingApp({ usesTargets: true }), '/play');
    await pressByIds('set-target', 'pad-3', 'pad-3', 'type-CB', 'pad-10', 'tab-zone');
    expectTexts({ 'on-target-pct': '50.0%' });
    await pressByIds('filter-CB', 'target-3');
    expectTexts({ 'on-target-pct': '0.0%', 'landed-10-pct': '100.0%' });
});

test.each([
    ['by default', [], []],
    ['once switched on', ['speech-setting'], ['Fastball, low, arm side', 'Fastball, low, glove side']],
])('what a plan speaks %s', async (_name, testIds, expected) => {
    const { services } = await renderWithPitcher();
    await pressByIds('new-session', 'kind-bullpen', 'follow-plan', ...testIds, 'save', 'skip-step');
    expect(services.voice.spokenTexts).toEqual(expected);
});

test('a new plan is stored with its steps in order', async () => {
    const app = await renderWithPitcher();
    await pressByIds('open-settings', 'open-plans', 'new-plan');
    typeText('plan-name', 'Rise day');
    await pressByIds('add-step', 'confirm', 'add-step', 'step-pitch-Rise', 'pick-zone-5', 'step-count-increase', 'confirm');
    await pressElement(screen.getByLabelText('Move step 2 up'));
    await pressByIds('save');
    expect((await app.readStoredData()).plans[3]).toMatchObject({
        name: 'Rise day',
        steps: [{ pitch: 'Rise', target: 'aboveArm', pitchCount: 6 }, { pitch: 'FB' }],
    });
});

test.each([
    ['copy-plan', [6, 7, 12, 5]],
    ['edit-plan', [5, 7, 12]],
])('removing a step after %s leaves step counts %j', async (testId, expected) => {
    const app = await renderWithPitcher();
    await pressByIds('open-settings', 'open-plans');
    await pressElement(screen.getAllByTestId(testId)[0]);
    await pressElement(screen.getByLabelText('Remove step 1'));
    await pressByIds('save');
    expect((await app.readStoredData()).plans.map(({ steps }) => steps.length)).toEqual(expected);
});

test('the digit pad does not offer to remove the speed just entered', async () => {
    await renderApp(await launchChartingApp({ recordsSpeed: true }), '/play');
    await pressByIds('pad-1', 'enter-speed', 'digit-6', 'digit-5');
    expectTexts({ cancel: 'Done' });
    expect(screen.queryByText('Remove speed')).toBeNull();
});

test('an earlier speed can be removed', async () => {
    const app = await launchChartingApp({ recordsSpeed: true });
    await renderApp(app, '/play');
    await pressByIds('pad-1', 'enter-speed', 'digit-6', 'digit-5', 'cancel', 'enter-speed', 'confirm');
    expect((await app.readStoredData()).pitches).toMatchObject([{ mph: null }]);
});

test('a plan can be deleted', async () => {
    await renderWithPitcher();
    await pressByIds('open-settings', 'open-plans');
    await pressElement(screen.getAllByTestId('delete-plan')[0]);
    await pressByIds('confirm');
    expect(screen.getAllByTestId('plan-card')).toHaveLength(2);
});
