import { computeGameStatistics } from '../../src/domain/statistics/game';
import { selectLastOutcomeName, selectLastPitch, selectSituation } from '../../src/state/charting/chartingSelectors';
import { recordPitch } from '../../src/state/charting/chartingThunks';
import { deletePitch, flipLastPitch, markLastPitch, undoLastEntry, updatePitch } from '../../src/state/charting/correctionThunks';
import { recordEvent } from '../../src/state/events/eventThunks';
import { changePitcher, endSession } from '../../src/state/sessions/sessionThunks';
import { launchChartingApp } from '../support/testApp';

const STRIKE = recordPitch(1);
const BALL = recordPitch(9);
const END_INNING = recordEvent({ kind: 'endInning' });

let app;
beforeEach(async () => {
    app = await launchChartingApp({ kind: 'game', tracksCount: true, comment: 'Away' });
});

/** Dispatches without waiting in between, as quick taps do. */
const dispatchAll = (...thunks) => Promise.all(thunks.map(app.dispatch));
const getSituation = () => selectSituation(app.getState());

function getFigures() {
    const { counts, rates } = computeGameStatistics(app.getActiveOuting());
    return Object.fromEntries([...counts, ...rates].map(({ label, value }) => [label, value]));
}

test.each([
    ['Strikeout', [STRIKE, STRIKE, STRIKE]],
    ['Walk', [BALL, BALL, BALL, BALL]],
])('the count ends in a %s', async (expected, thunks) => {
    await dispatchAll(...thunks);
    expect(selectLastOutcomeName(app.getState())).toBe(expected);
    expect(getSituation()).toEqual({ inning: 1, balls: 0, strikes: 0 });
});

test('a third strike marked Foul is not a strikeout', async () => {
    await dispatchAll(STRIKE, STRIKE, STRIKE, markLastPitch('foul'));
    expect(getSituation()).toMatchObject({ balls: 0, strikes: 2 });
});

test.each([
    ['a mark makes a ball a strike', [markLastPitch('swing')], { isStrike: true, call: 'swing' }],
    ['another mark replaces it', [markLastPitch('swing'), markLastPitch('hitBatter')], { isStrike: false, call: 'hitBatter' }],
    ['the same mark clears it', [markLastPitch('foul'), markLastPitch('foul')], { isStrike: false, call: null }],
    ['a flip clears it', [markLastPitch('hitBatter'), flipLastPitch()], { isStrike: true, call: null }],
])('%s', async (_name, thunks, expected) => {
    await dispatchAll(BALL, ...thunks);
    expect(selectLastPitch(app.getState())).toMatchObject(expected);
});

test('a correction plays a sound only if it changes the result', async () => {
    await dispatchAll(BALL, markLastPitch('swing'), markLastPitch('foul'), flipLastPitch());
    expect(app.services.sound.played).toEqual(['ball', 'strike', 'ball']);
});

test.each([
    ['endInning', { Batters: 0, Walks: 0 }],
    ['nextBatter', { Batters: 1, Walks: 0 }],
    ['intentionalWalk', { Batters: 1, Walks: 1 }],
])('%s in the middle of a batter gives %j', async (kind, expected) => {
    await dispatchAll(STRIKE, recordEvent({ kind }));
    expect(getFigures()).toMatchObject(expected);
});

test('Undo takes back pitches and events in order', async () => {
    await dispatchAll(STRIKE, END_INNING, BALL, undoLastEntry(), undoLastEntry());
    expect(getSituation()).toEqual({ inning: 1, balls: 0, strikes: 1 });
});

test('the rates of two batters', async () => {
    await dispatchAll(STRIKE, BALL, markLastPitch('foul'), BALL, markLastPitch('swing'), BALL, STRIKE, markLastPitch('inPlay'));
    expect(getFigures()).toMatchObject({
        'First-pitch strikes': '50.0%',
        'Called or swinging': '40.0%',
        'Pitches per batter': '2.5',
    });
});

test('pitches are split by inning', async () => {
    await dispatchAll(STRIKE, BALL, END_INNING, STRIKE);
    expect(computeGameStatistics(app.getActiveOuting()).innings).toMatchObject([
        { label: 'Inning 1', pitchCount: 2, strikePercent: '50.0%' },
        { label: 'Inning 2', pitchCount: 1, strikePercent: '100.0%' },
    ]);
});

test('deleting a pitch renumbers the later pitches and events', async () => {
    await dispatchAll(recordPitch(1), recordPitch(2), END_INNING, recordPitch(3));
    await app.dispatch(deletePitch(app.getActiveOuting().pitches[1].id));
    expect(await app.readStoredData()).toMatchObject({
        pitches: [
            { seq: 1, zone: 1 },
            { seq: 2, zone: 3 },
        ],
        events: [{ afterSeq: 1 }],
    });
});

test('a complete session cannot be corrected', async () => {
    await dispatchAll(STRIKE, endSession());
    const expectedData = await app.readStoredData();
    const { id } = expectedData.pitches[0];
    await dispatchAll(updatePitch(id, { zone: 5 }), deletePitch(id), flipLastPitch(), undoLastEntry(), END_INNING);
    expect(await app.readStoredData()).toEqual(expectedData);
});

test('a reliever inherits the game, its setup, the inning and the count', async () => {
    const { gameId, date } = app.getActiveOuting().session;
    await dispatchAll(END_INNING, STRIKE, BALL, changePitcher(await app.addPitcher()));
    expect(app.getActiveOuting().session).toMatchObject({ gameId, date, comment: 'Away', tracksCount: true });
    expect(getSituation()).toEqual({ inning: 2, balls: 1, strikes: 1 });
});

test('a batter counts for the pitcher who finishes them', async () => {
    await dispatchAll(STRIKE, STRIKE, changePitcher(await app.addPitcher()));
    await dispatchAll(STRIKE);
    expect(getFigures()).toMatchObject({ Batters: 1, Strikeouts: 1 });
});
