import { createNewSessionFormSchema } from '../../src/domain/forms';
import { DEFAULT_PITCH_LABELS } from '../../src/domain/pitchTypes';
import { countPlanPitches, listPlanPitches, resolvePlan } from '../../src/domain/plans/plan';
import { STARTER_PLANS } from '../../src/domain/plans/starterPlans';
import { selectPlanProgress, selectTarget } from '../../src/state/charting/chartingSelectors';
import { targetModeSet } from '../../src/state/charting/chartingSlice';
import { choosePitchType, pressCell, setTarget } from '../../src/state/charting/chartingThunks';
import { undoLastEntry } from '../../src/state/charting/correctionThunks';
import { movePlanStep } from '../../src/state/events/eventThunks';
import { updatePitcher } from '../../src/state/pitchers/pitcherThunks';
import { deletePlan } from '../../src/state/plans/planThunks';
import { buildPitcher, buildPitcherDetails, buildSetup } from '../support/builders';
import { launchChartingApp } from '../support/testApp';

const PLAN = {
    id: 'plan',
    name: 'Short',
    steps: [
        { pitch: 'CH', target: 'lowArm', pitchCount: 2 },
        { pitch: 'SL', target: 'belowGlove', pitchCount: 1 },
    ],
};
const RISE_LABELS = { ...DEFAULT_PITCH_LABELS, SL: 'Rise' };
const PITCH = pressCell(1);

let app;
const dispatchAll = (...actions) => Promise.all(actions.map(app.dispatch));
const listCalls = () => app.getActiveOuting().pitches.map(({ type, target }) => `${type} ${target}`);

describe('targets', () => {
    beforeEach(async () => {
        app = await launchChartingApp({ usesTargets: true });
    });

    test('each pitch is stored with the target of its moment', async () => {
        await dispatchAll(PITCH, targetModeSet(true), pressCell(10), PITCH, PITCH, setTarget(null), PITCH);
        expect(listCalls()).toEqual(['FB null', 'FB 10', 'FB 10', 'FB null']);
    });

    test('the target survives a relaunch', async () => {
        await app.dispatch(setTarget(4));
        expect(selectTarget((await app.relaunch()).getState())).toBe(4);
    });
});

describe('a running plan', () => {
    beforeEach(async () => {
        app = await launchChartingApp({ plan: resolvePlan(PLAN, buildPitcher()) });
    });

    test('sets type and target until its last step, even for queued taps', async () => {
        await dispatchAll(PITCH, PITCH, PITCH, PITCH);
        expect(listCalls()).toEqual(['CH 3', 'CH 3', 'SL 9', 'FB null']);
    });

    test('lets a type button override one pitch', async () => {
        await dispatchAll(choosePitchType('CB'), PITCH, PITCH);
        expect(listCalls()).toEqual(['CB 3', 'CH 3']);
    });

    test.each([
        ['Undo steps back', [PITCH, PITCH, undoLastEntry()], 0, 1],
        ['Skip moves on', [PITCH, movePlanStep('skipStep')], 1, 0],
        ['Undo takes back a skip', [PITCH, movePlanStep('skipStep'), undoLastEntry()], 0, 1],
        ['Repeat restarts a step under way', [PITCH, movePlanStep('repeatStep')], 0, 0],
        ['Repeat returns to a step just finished', [PITCH, PITCH, movePlanStep('repeatStep')], 0, 0],
        ['Repeat past the end returns to the last step', [PITCH, PITCH, PITCH, PITCH, movePlanStep('repeatStep')], 1, 0],
    ])('%s', async (_name, actions, stepIndex, thrownCount) => {
        await dispatchAll(...actions);
        expect(selectPlanProgress(app.getState())).toMatchObject({ stepIndex, thrownCount });
    });
});

test('a plan is mirrored for a left-hander', () => {
    expect(resolvePlan(PLAN, buildPitcher({ throws: 'L' })).steps).toMatchObject([{ target: 4 }, { target: 10 }]);
});

test('a plan skips a pitch that the pitcher does not throw', () => {
    expect(resolvePlan(PLAN, buildPitcher({ pitchLabels: RISE_LABELS })).steps).toMatchObject([{ type: 'CH' }]);
});

test('a plan with none of the pitcher’s pitches is refused', () => {
    const schema = createNewSessionFormSchema(buildPitcher({ pitchLabels: { ...RISE_LABELS, CH: 'Drop' } }), [PLAN]);
    const { error } = schema.safeParse({ ...buildSetup(), followsPlan: true, planId: PLAN.id });
    expect(error.issues).toMatchObject([{ path: ['planId'], message: 'Sam Reed throws none of this plan’s pitches' }]);
});

test('the starter plans have 15, 25 and 40 pitches', () => {
    expect(STARTER_PLANS.map(countPlanPitches)).toEqual([15, 25, 40]);
});

test('the shortest starter plan has only fastballs and change-ups', () => {
    expect(listPlanPitches(STARTER_PLANS[0])).toEqual(['FB', 'CH']);
});

test('deleting a plan leaves the session that follows it', async () => {
    const plan = resolvePlan(STARTER_PLANS[0], buildPitcher());
    app = await launchChartingApp({ plan });
    await app.dispatch(deletePlan(STARTER_PLANS[0].id));
    expect(app.getActiveOuting().session.plan).toEqual(plan);
});

test('a session keeps the labels that it was charted under', async () => {
    app = await launchChartingApp();
    await app.dispatch(updatePitcher(app.pitcherId, buildPitcherDetails({ pitchLabels: RISE_LABELS })));
    expect(app.getActiveOuting().session.pitchLabels).toEqual(DEFAULT_PITCH_LABELS);
});
