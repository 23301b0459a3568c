import * as fc from 'fast-check';
import { TABS } from '../../src/domain/appState';
import { nameSchema, noteSchema } from '../../src/domain/fields';
import { CALLS } from '../../src/domain/pitch';
import { HANDS, LEVELS, SPORTS } from '../../src/domain/pitcher';
import { DEFAULT_PITCH_LABELS, PITCH_TYPES } from '../../src/domain/pitchTypes';
import { resolvePlan } from '../../src/domain/plans/plan';
import { PLAN_TARGETS } from '../../src/domain/plans/targets';
import { ZONES } from '../../src/domain/zones';
import { saveLastTab, setCurrentPitcher } from '../../src/state/appState/appStateThunks';
import { strikeTogglePressed } from '../../src/state/charting/chartingSlice';
import { choosePitchType, recordPitch, setTarget } from '../../src/state/charting/chartingThunks';
import * as corrections from '../../src/state/charting/correctionThunks';
import { movePlanStep, recordEvent } from '../../src/state/events/eventThunks';
import { addPitcher, deletePitcher, updatePitcher } from '../../src/state/pitchers/pitcherThunks';
import { addPlan, deletePlan } from '../../src/state/plans/planThunks';
import { selectActiveOuting } from '../../src/state/sessions/sessionSelectors';
import { changePitcher, deleteSession, endSession, startSession, updateSession } from '../../src/state/sessions/sessionThunks';
import { updateSettings } from '../../src/state/settings/settingsThunks';
import { addWorkloadEntry, deleteWorkloadEntry } from '../../src/state/workload/workloadThunks';

const oneOf = (values) => fc.constantFrom(...values);
const plainRecord = (fields) => fc.record(fields, { noNullPrototype: true });

/** Any text that a form accepts, as the form would store it. */
const validText = (schema) =>
    fc
        .oneof(fc.string(), fc.string({ unit: 'binary' }))
        .map((text) => schema.safeParse(text))
        .filter(({ success }) => success)
        .map(({ data }) => data);

const inputs = plainRecord({
    index: fc.nat(),
    flag: fc.boolean(),
    zone: oneOf(ZONES),
    type: oneOf(PITCH_TYPES),
    call: oneOf(CALLS),
    tab: oneOf(TABS),
    number: fc.integer({ min: 20, max: 110 }),
    date: oneOf(['2026-12-31', '2027-01-09', '2027-01-10', '2027-01-11']),
    name: validText(nameSchema),
    comment: validText(noteSchema),
    target: oneOf(PLAN_TARGETS),
    options: plainRecord({
        kind: oneOf(['game', 'bullpen']),
        tracksCount: fc.boolean(),
        usesTargets: fc.boolean(),
        recordsSpeed: fc.boolean(),
    }),
    traits: plainRecord({
        throws: oneOf(HANDS),
        sport: oneOf(SPORTS),
        level: oneOf([null, ...LEVELS]),
        pitchLabels: oneOf([DEFAULT_PITCH_LABELS, { ...DEFAULT_PITCH_LABELS, CB: 'Drop', SL: 'Rise' }]),
    }),
    details: oneOf([
        { kind: 'endInning' },
        { kind: 'nextBatter' },
        { kind: 'intentionalWalk' },
        { kind: 'setSituation', count: { balls: 3, strikes: 2 }, inning: 7 },
    ]),
});

/** `[weight, createAction]` by name. `createAction` returns a falsy value where the screens would not offer the action. */
const ACTIONS = {
    addPitcher: [4, ({ traits, name, comment }) => addPitcher({ ...traits, name, notes: comment })],
    updatePitcher: [1, ({ pitcher, traits, name }) => pitcher && updatePitcher(pitcher.id, { ...traits, name, notes: null })],
    deletePitcher: [1, ({ pitcher }) => pitcher && deletePitcher(pitcher.id)],
    setCurrentPitcher: [1, ({ pitcher }) => pitcher && setCurrentPitcher(pitcher.id)],
    startSession: [
        14,
        ({ pitcher, options, date, comment, flag, plan }) =>
            pitcher &&
            startSession(pitcher.id, { ...options, date, comment, plan: flag && plan ? resolvePlan(plan, pitcher) : null }),
    ],
    changePitcher: [
        3,
        ({ pitcher, active }) => active?.kind === 'game' && pitcher.id !== active.pitcherId && changePitcher(pitcher.id),
    ],
    endSession: [2, endSession],
    updateSession: [1, ({ session, date, comment }) => session && updateSession(session.id, { date, comment })],
    setOfficialCount: [
        1,
        ({ session, number }) => session?.kind === 'game' && updateSession(session.id, { officialPitchCount: number }),
    ],
    deleteSession: [1, ({ session, flag }) => session && deleteSession(session.id, { keepsWorkload: flag })],
    recordPitch: [50, ({ zone }) => recordPitch(zone)],
    chooseType: [4, ({ type }) => choosePitchType(type)],
    pressToggle: [3, () => strikeTogglePressed()],
    undo: [5, corrections.undoLastEntry],
    flip: [2, corrections.flipLastPitch],
    mark: [3, ({ call }) => corrections.markLastPitch(call)],
    updatePitch: [2, ({ pitch, zone, type, number }) => pitch && corrections.updatePitch(pitch.id, { zone, type, mph: number })],
    deletePitch: [3, ({ pitch }) => pitch && corrections.deletePitch(pitch.id)],
    recordEvent: [4, ({ details }) => recordEvent(details)],
    deleteEvent: [1, ({ event }) => event && corrections.deleteEvent(event.id)],
    setTarget: [2, ({ active, zone }) => active?.usesTargets && setTarget(zone)],
    movePlanStep: [3, ({ flag }) => movePlanStep(flag ? 'skipStep' : 'repeatStep')],
    addWorkload: [1, ({ pitcher, date, number }) => pitcher && addWorkloadEntry(pitcher.id, { date, pitchCount: number })],
    deleteWorkload: [1, ({ entry }) => entry && deleteWorkloadEntry(entry.id)],
    addPlan: [1, ({ name, target }) => addPlan({ name, steps: [{ pitch: 'FB', target, pitchCount: 2 }] })],
    deletePlan: [1, ({ plan }) => plan && deletePlan(plan.id)],
    updateSettings: [1, ({ flag }) => updateSettings({ isSoundOn: flag, appearance: flag ? 'dark' : 'light' })],
    saveLastTab: [1, ({ tab }) => saveLastTab(tab)],
    relaunch: [3, () => undefined],
};

const actionName = fc.oneof(...Object.entries(ACTIONS).map(([name, [weight]]) => ({ arbitrary: fc.constant(name), weight })));

/** An arbitrary list of `[name, input]` steps. */
export const actionSteps = fc.array(fc.tuple(actionName, inputs), { maxLength: 300, size: 'max' });

/** Adds to a step's input the stored records that it acts on. */
export function resolveInput(state, input) {
    const pickItem = (items = []) => items[input.index % items.length];
    const outing = selectActiveOuting(state);
    return {
        ...input,
        active: outing?.session,
        pitcher: pickItem(state.pitchers),
        session: pickItem(state.sessions),
        plan: pickItem(state.plans),
        entry: pickItem(state.workload),
        pitch: pickItem(outing?.pitches),
        event: pickItem(outing?.events),
    };
}

/** Resolves to the app to continue with, which is a new one after a relaunch. */
export async function runStep(app, [name, input]) {
    const [, createAction] = ACTIONS[name];
    const action = createAction(resolveInput(app.getState(), input));
    if (action) await app.dispatch(action);
    return name === 'relaunch' ? app.relaunch() : app;
}
