import { screen } from 'expo-router/testing-library';
import { expectTexts, pressByIds, renderApp, typeText } from '../support/renderApp';
import { launchChartingApp, launchTestApp, rejectWrites } from '../support/testApp';

test('a fresh install shows the empty list', async () => {
    await renderApp(await launchTestApp());
    expect(screen.getByText('No pitchers yet')).toBeOnTheScreen();
    expectTexts({ 'pitcher-count': '0 of 5' });
});

test('a saved pitcher appears in the list', async () => {
    await renderApp(await launchTestApp());
    await pressByIds('add-pitcher');
    typeText('pitcher-name', ' Zoë Park ');
    await pressByIds('throws-L', 'sport-softball', 'level-11-12', 'save');
    expectTexts({ 'pitcher-row': /Zoë ParkThrows L · Softball · 11–12/, 'pitcher-count': '1 of 5' });
});

test('a blank name shows its error', async () => {
    await renderApp(await launchTestApp());
    await pressByIds('add-pitcher', 'save');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
});

test('a failed save keeps what was typed', async () => {
    const app = await launchTestApp();
    await renderApp(app);
    await pressByIds('add-pitcher');
    typeText('pitcher-name', 'Zoë');
    rejectWrites(app);
    await pressByIds('save');
    expectTexts({ toast: 'Pitcher not saved' });
    expect(screen.getByTestId('pitcher-name')).toHaveDisplayValue('Zoë');
});

test('a cancelled deletion keeps the pitcher', async () => {
    await renderApp(await launchChartingApp());
    await pressByIds('delete-pitcher', 'cancel');
    expectTexts({ 'pitcher-count': '1 of 5' });
});

test('the comment of a complete session is editable', async () => {
    const app = await launchTestApp();
    await app.chartSession(await app.addPitcher());
    await renderApp(app);
    await pressByIds('edit-session');
    typeText('session-comment', 'Windy');
    await pressByIds('save', 'session-row');
    expectTexts({ 'summary-comment': 'Windy' });
});

test('a stored session can be deleted', async () => {
    const app = await launchTestApp();
    await app.chartSession(await app.addPitcher());
    await renderApp(app);
    await pressByIds('edit-session', 'delete-session', 'confirm');
    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});

test('a session cannot be dated in the future', async () => {
    await renderApp(await launchChartingApp());
    await pressByIds('edit-session', 'date-field');
    expect(screen.getByTestId('day-11')).toBeEnabled();
    expect(screen.getByTestId('day-12')).toBeDisabled();
});
