import { setCurrentPitcher } from '../../src/state/appState/appStateThunks';
import { deletePitcher } from '../../src/state/pitchers/pitcherThunks';
import { selectShownReview } from '../../src/state/review/reviewSelectors';
import { sessionOpened } from '../../src/state/review/reviewSlice';
import { endSession } from '../../src/state/sessions/sessionThunks';
import { createMemoryDatabase } from '../standIns/memoryDatabase';
import { launchTestApp } from '../support/testApp';

let app;
let pitcherId;
beforeEach(async () => {
    app = await launchTestApp({ database: createMemoryDatabase() });
    pitcherId = await app.addPitcher();
});

const getSessionDays = () => app.getState().sessions.map(({ date }) => Number(date.slice(8)));

async function chartSessionsOn(days) {
    for (const day of days) await app.chartSession(pitcherId, { date: `2027-01-0${day}` });
}

test('only the first pitcher becomes current by being added', async () => {
    await app.addPitcher();
    expect(app.getState().appState.currentPitcherId).toBe(pitcherId);
});

test('the pitcher limit is enforced on save', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    for (let index = 0; index < 5; index++) await app.addPitcher();
    expect(app.getState().pitchers).toHaveLength(5);
    expect(app.getState().toast.message).toBe('Limit of 5 pitchers reached');
});

test('a sixth session removes the oldest by date, not by creation', async () => {
    await chartSessionsOn([5, 1, 4, 2, 3]);
    await app.startSession(pitcherId);
    expect(getSessionDays()).toEqual([11, 5, 4, 3, 2]);
});

test('an empty active session makes room instead of the oldest', async () => {
    await chartSessionsOn([1, 2, 3, 4]);
    await app.startSession(pitcherId, { date: '2027-01-05' });
    await app.startSession(pitcherId);
    expect(getSessionDays()).toEqual([11, 4, 3, 2, 1]);
});

test('a session without pitches is discarded on end', async () => {
    await app.startSession(pitcherId);
    await app.dispatch(endSession());
    expect(app.getState().sessions).toEqual([]);
});

test('deleting the current pitcher clears both ids', async () => {
    await app.startSession(pitcherId);
    await app.dispatch(deletePitcher(pitcherId));
    expect(app.getState().appState).toMatchObject({ currentPitcherId: null, activeSessionId: null });
});

test('deleting the current pitcher leaves another pitcher’s session open', async () => {
    const sessionId = await app.startSession(await app.addPitcher());
    await app.dispatch(setCurrentPitcher(pitcherId));
    await app.dispatch(deletePitcher(pitcherId));
    expect(app.getActiveOuting().session.id).toBe(sessionId);
});

test('the review prefers the active session to a later one', async () => {
    await chartSessionsOn([9]);
    const sessionId = await app.startSession(pitcherId, { date: '2027-01-01' });
    expect(selectShownReview(app.getState()).outing.session.id).toBe(sessionId);
});

test('a new pitch returns the review to the active session', async () => {
    const olderSessionId = await app.chartSession(pitcherId);
    const activeSessionId = await app.startSession(pitcherId);
    app.dispatch(sessionOpened(olderSessionId));
    await app.recordPitches([1]);
    expect(selectShownReview(app.getState()).outing.session.id).toBe(activeSessionId);
});

test('a backdated session is the one shown once it ends', async () => {
    await chartSessionsOn([9, 2]);
    expect(selectShownReview(app.getState()).outing.session.date).toBe('2027-01-02');
});
