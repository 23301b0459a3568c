import { deletePitcher } from '../../src/state/pitchers/pitcherThunks';
import { changePitcher, deleteSession, endSession, updateSession } from '../../src/state/sessions/sessionThunks';
import { selectAvailability, selectRecentWorkload } from '../../src/state/workload/workloadSelectors';
import { addWorkloadEntry } from '../../src/state/workload/workloadThunks';
import { repeatValue } from '../support/builders';
import { launchChartingApp } from '../support/testApp';

const MONDAY = '2027-01-11';
const BACK_ON_FRIDAY = 'Resting · back Fri, Jan 15';

// A 12-year-old is 60 pitches into Monday's game.
let app;
beforeEach(async () => {
    app = await launchChartingApp({ kind: 'game' }, { level: '11-12' });
    await app.recordPitches(repeatValue(60, 1));
});

const getChipText = () => selectAvailability(app.getState(), app.pitcherId, MONDAY).text;

test('the end of the game turns pitches left into a return date', async () => {
    expect(getChipText()).toBe('25 left today');
    await app.dispatch(endSession());
    expect(getChipText()).toBe(BACK_ON_FRIDAY);
});

test('a game pushed out by five bullpens still requires its rest', async () => {
    for (let index = 0; index < 5; index++) await app.chartSession(app.pitcherId, { kind: 'bullpen' });
    expect(app.getState().sessions.map(({ kind }) => kind)).toEqual(repeatValue(5, 'bullpen'));
    expect(getChipText()).toBe(BACK_ON_FRIDAY);
});

test('bullpens are listed beside the day’s total', async () => {
    await app.chartSession(app.pitcherId, { kind: 'bullpen' }, repeatValue(30, 1));
    expect(selectRecentWorkload(app.getState(), app.pitcherId, MONDAY)[13]).toEqual({
        date: MONDAY,
        gamePitchCount: 60,
        bullpenPitchCount: 30,
    });
});

test.each([
    [true, BACK_ON_FRIDAY],
    [false, 'Available'],
])('deleting the game with keepsWorkload %s leaves "%s"', async (keepsWorkload, expected) => {
    await app.dispatch(deleteSession(app.sessionId, { keepsWorkload }));
    expect(getChipText()).toBe(expected);
});

test.each([
    [{ officialPitchCount: 66 }, 'Resting · back Sat, Jan 16'],
    [{ officialPitchCount: 50 }, 'Resting · back Thu, Jan 14'],
    [{ date: '2027-01-09' }, 'Resting · back Wed, Jan 13'],
])('editing the finished game to %j gives "%s"', async (changes, expected) => {
    await app.dispatch(endSession());
    await app.dispatch(updateSession(app.sessionId, changes));
    expect(getChipText()).toBe(expected);
});

test('uncharted pitches count toward the day', async () => {
    await app.dispatch(addWorkloadEntry(app.pitcherId, { date: MONDAY, pitchCount: 10 }));
    expect(getChipText()).toBe('15 left today');
});

test('a pitcher who comes back is still in the same game', async () => {
    await app.dispatch(changePitcher(await app.addPitcher()));
    await app.recordPitches([1]);
    await app.dispatch(changePitcher(app.pitcherId));
    await app.recordPitches([1]);
    expect(getChipText()).toBe('24 left today');
});

test('a new game on the same day is a second game', async () => {
    await app.startSession(app.pitcherId, { kind: 'game' });
    expect(getChipText()).toBe(BACK_ON_FRIDAY);
});

test('the limit haptic plays at five to go and from the limit on, and blocks nothing', async () => {
    await app.recordPitches(repeatValue(26, 1));
    const alertedPitchNumbers = app.services.haptics.played.flatMap((pattern, index) => (pattern === 'limit' ? [index + 1] : []));
    expect(alertedPitchNumbers).toEqual([80, 85, 86]);
});

test('deleting the pitcher removes their workload', async () => {
    await app.dispatch(deleteSession(app.sessionId, { keepsWorkload: true }));
    await app.dispatch(deletePitcher(app.pitcherId));
    expect((await app.readStoredData()).workload).toEqual([]);
});
