import type { Pitch } from '../../domain/pitch';
import type { PitchType } from '../../domain/pitchTypes';
import { isInStrikeZone, type Zone } from '../../domain/zones';
import { commitAppState } from '../appState/appStateThunks';
import { pitchRecorded } from '../pitches/pitchesSlice';
import { selectActiveSession } from '../sessions/sessionSelectors';
import { sessionUpdated } from '../sessions/sessionsSlice';
import { selectLiveWorkload } from '../workload/workloadSelectors';
import { queueWrite, type WriteThunk } from '../writes';
import { selectChosenType, selectLastPitch, selectNextType, selectPlanProgress, selectTarget } from './chartingSelectors';
import { overridesRestored, overridesUsed, targetModeSet, typeChosen, typeOverridden, typeWriteSettled } from './chartingSlice';
import { signalResult } from './feedbackThunks';
import { queueOutingWrite } from './queueOutingWrite';

/** While a plan is running, the choice applies to the next pitch only. */
export function choosePitchType(type: PitchType): WriteThunk {
    return async (dispatch, getState) => {
        if (selectPlanProgress(getState())?.step) {
            dispatch(typeOverridden(type));
            return true;
        }
        dispatch(typeChosen(type));
        const isStored = await dispatch(queueWrite('Pitch type not saved', commitAppState('selectedType', type)));
        dispatch(typeWriteSettled());
        return isStored;
    };
}

export function recordPitch(zone: Zone): WriteThunk {
    return async (dispatch, getState, { database, createId, getCurrentTime }) => {
        // Read at the tap, because later taps may change these before the write starts.
        const session = selectActiveSession(getState());
        const { overrides } = getState().charting;
        const chosenType = selectChosenType(getState());
        const recordedAt = getCurrentTime().toISOString();
        if (!session) return false;
        const hasOverrides = overrides.isStrike || overrides.type !== null;
        if (hasOverrides) dispatch(overridesUsed());

        const isStored = await dispatch(
            queueWrite('Pitch not saved', async () => {
                // Read in the queue, because these depend on which of the earlier taps were stored.
                const state = getState();
                const pitch: Pitch = {
                    id: createId(),
                    sessionId: session.id,
                    seq: (selectLastPitch(state)?.seq ?? 0) + 1,
                    type: selectNextType(state, overrides.type, chosenType),
                    zone,
                    isStrike: overrides.isStrike || isInStrikeZone(zone),
                    call: null,
                    target: selectTarget(state),
                    mph: null,
                    recordedAt,
                };
                await database.pitches.append(pitch);
                dispatch(pitchRecorded(pitch));
                dispatch(signalResult(pitch, { warnsOfLimit: selectLiveWorkload(getState())?.needsAlert }));
            })
        );
        if (!isStored && hasOverrides) dispatch(overridesRestored(overrides));
        return isStored;
    };
}

export function setTarget(target: Zone | null): WriteThunk {
    return (dispatch) => {
        dispatch(targetModeSet(false));
        return dispatch(
            queueOutingWrite('Target not saved', async ({ session }, _dispatch, { database }) => {
                await database.sessions.update(session.id, { target });
                dispatch(sessionUpdated({ ...session, target }));
            })
        );
    };
}

export function pressCell(zone: Zone): WriteThunk {
    return (dispatch, getState) => dispatch(getState().charting.isChoosingTarget ? setTarget(zone) : recordPitch(zone));
}
