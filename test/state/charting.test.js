import { selectChosenType } from '../../src/state/charting/chartingSelectors';
import { strikeTogglePressed } from '../../src/state/charting/chartingSlice';
import { choosePitchType, recordPitch } from '../../src/state/charting/chartingThunks';
import { endSession } from '../../src/state/sessions/sessionThunks';
import { waitForWrites } from '../../src/state/writes';
import { launchChartingApp, rejectWrites } from '../support/testApp';

let app;
beforeEach(async () => {
    app = await launchChartingApp();
});

test('a pitch is not counted before it is stored', async () => {
    const write = app.dispatch(recordPitch(1));
    expect(app.getActiveOuting().pitches).toHaveLength(0);
    await write;
    expect(app.getActiveOuting().pitches).toHaveLength(1);
});

test('queued taps keep the type and toggle of their own moment', async () => {
    const actions = [
        recordPitch(9),
        choosePitchType('CB'),
        strikeTogglePressed(),
        recordPitch(9),
        choosePitchType('FB'),
        recordPitch(9),
    ];
    for (const action of actions) app.dispatch(action);
    await app.dispatch(waitForWrites());
    expect((await app.readStoredData()).pitches).toMatchObject([
        { type: 'FB', isStrike: false },
        { type: 'CB', isStrike: true },
        { type: 'FB', isStrike: false },
    ]);
});

test('the toggle resets after a pitch in the strike zone too', async () => {
    app.dispatch(strikeTogglePressed());
    await app.recordPitches([1, 9]);
    expect(app.getActiveOuting().pitches[1].isStrike).toBe(false);
});

test('taps just before End belong to that session', async () => {
    await Promise.all([app.recordPitches([1, 2, 3]), app.dispatch(endSession())]);
    expect(await app.readStoredData()).toMatchObject({
        sessions: [{ status: 'complete' }],
        pitches: [{ zone: 1 }, { zone: 2 }, { zone: 3 }],
    });
});

test('each stored pitch plays the sound of its result', async () => {
    await app.recordPitches([1, 9]);
    expect(app.services.sound.played).toEqual(['strike', 'ball']);
});

describe('when the write fails', () => {
    beforeEach(() => void rejectWrites(app));

    test('the pitch is reported instead of counted', async () => {
        await app.recordPitches([1]);
        expect(app.getState().toast).toEqual({ tone: 'error', message: 'Pitch not saved' });
        expect(app.getActiveOuting().pitches).toEqual([]);
    });

    test('no sound plays', async () => {
        await app.recordPitches([1]);
        expect(app.services.sound.played).toEqual([]);
    });

    test('the toggle is as it was', async () => {
        app.dispatch(strikeTogglePressed());
        await app.recordPitches([9]);
        expect(app.getState().charting.overrides.isStrike).toBe(true);
    });

    test('the type is as it was', async () => {
        await app.dispatch(choosePitchType('SL'));
        expect(selectChosenType(app.getState())).toBe('FB');
    });
});
