import * as fc from 'fast-check';
import { checkAppRules } from '../../src/domain/backup/rules';
import { selectAppData } from '../../src/state/backup/backupSelectors';
import { normalizeData } from '../support/backups';
import { actionSteps, resolveInput, runStep } from '../support/randomActions';
import { launchTestApp } from '../support/testApp';

/**
 * An independent model of the active session: a plain list of entries, the chosen type and the toggle.
 * A pitch's `type` is null where a plan may have chosen it.
 */
const MODEL_STEPS = {
    recordPitch(model, { zone, active }) {
        if (!active) return;
        model.entries.push({ zone, isStrike: model.isToggleOn || zone <= 4, call: null, type: active.plan ? null : model.type });
        model.isToggleOn = false;
    },
    chooseType: (model, { type }) => (model.type = type),
    pressToggle: (model) => (model.isToggleOn = !model.isToggleOn),
    relaunch: (model) => (model.isToggleOn = false),
    undo: (model) => model.entries.pop(),
    flip: (model) => changeModelPitch(model, -1, ({ isStrike }) => ({ isStrike: !isStrike, call: null })),
    mark: (model, { call }) =>
        changeModelPitch(model, -1, (pitch) =>
            pitch.call === call ? { call: null, isStrike: pitch.zone <= 4 } : { call, isStrike: call !== 'hitBatter' }
        ),
    updatePitch: (model, { pitch, zone, type }) => pitch && changeModelPitch(model, pitch.seq - 1, () => ({ zone, type })),
    deletePitch: (model, { pitch }) =>
        pitch && model.entries.splice(model.entries.indexOf(listModelPitches(model)[pitch.seq - 1]), 1),
    deleteEvent: (model, { event }) => (model.entries = model.entries.filter((entry) => !event || entry.eventId !== event.id)),
};

const listModelPitches = (model) => model.entries.filter((entry) => !entry.eventId);

function changeModelPitch(model, index, getChanges) {
    const pitch = listModelPitches(model).at(index);
    if (pitch) Object.assign(pitch, getChanges(pitch));
}

/** Takes over what the model does not predict: a change of session, and the ids of new events. */
function syncModel(model, app) {
    const { activeSessionId, selectedType } = app.getState().appState;
    if (activeSessionId !== model.sessionId) {
        Object.assign(model, { sessionId: activeSessionId, entries: [], type: selectedType, isToggleOn: false });
    }
    for (const { id } of app.getActiveOuting()?.events ?? []) {
        if (!model.eventIds.has(id)) model.entries.push({ eventId: id });
        model.eventIds.add(id);
    }
}

function assertForAnyOrder(checkSteps) {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    return fc.assert(fc.asyncProperty(actionSteps, checkSteps), { seed: 7, numRuns: 30 });
}

test('after every action the screens hold what a relaunch reads, within the limits', () =>
    assertForAnyOrder(async (steps) => {
        let app = await launchTestApp();
        for (const step of steps) {
            app = await runStep(app, step);
            const storedData = selectAppData((await app.relaunch()).getState());
            expect(normalizeData(selectAppData(app.getState()))).toEqual(normalizeData(storedData));
            expect(() => checkAppRules(storedData)).not.toThrow();
            expect([undefined, 'Limit of 5 pitchers reached']).toContain(app.getState().toast?.message);
        }
    }));

test('after every action the active session matches the model', () =>
    assertForAnyOrder(async (steps) => {
        let app = await launchTestApp();
        const model = { sessionId: null, entries: [], eventIds: new Set() };
        for (const [name, input] of steps) {
            MODEL_STEPS[name]?.(model, resolveInput(app.getState(), input));
            app = await runStep(app, [name, input]);
            syncModel(model, app);
            const expectedPitches = listModelPitches(model).map((pitch, index) => ({
                ...pitch,
                type: pitch.type ?? expect.any(String),
                seq: index + 1,
            }));
            expect(app.getActiveOuting()?.pitches ?? []).toMatchObject(expectedPitches);
        }
    }));
