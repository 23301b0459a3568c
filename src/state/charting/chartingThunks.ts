import type { NewPitch } from '../../domain/pitch';
import type { PitchType } from '../../domain/pitchTypes';
import { isInStrikeZone, type Zone } from '../../domain/zones';
import { commitAppState } from '../appState/appStateThunks';
import { pitchRecorded } from '../pitches/pitchesSlice';
import { selectActiveSession } from '../sessions/sessionSelectors';
import { selectLiveWorkload } from '../workload/workloadSelectors';
import { queueWrite, type WriteThunk } from '../writes';
import { selectChosenType, selectLastPitch } from './chartingSelectors';
import { strikeToggleSet, typeChosen, typeWriteSettled } from './chartingSlice';
import { signalResult } from './feedbackThunks';

export function choosePitchType(type: PitchType): WriteThunk {
    return async (dispatch) => {
        dispatch(typeChosen(type));
        const isStored = await dispatch(queueWrite('Pitch type not saved', commitAppState('selectedType', type)));
        dispatch(typeWriteSettled());
        return isStored;
    };
}

export function recordPitch(zone: Zone): WriteThunk {
    return async (dispatch, getState, { database, createId, getCurrentTime }) => {
        // Read at the tap, not in the queue: later taps may change these before this write starts.
        const session = selectActiveSession(getState());
        const { isStrikeToggleOn } = getState().charting;
        const type = selectChosenType(getState());
        const recordedAt = getCurrentTime().toISOString();
        if (!session) return false;
        if (isStrikeToggleOn) dispatch(strikeToggleSet(false));

        const isStored = await dispatch(
            queueWrite('Pitch not saved', async () => {
                const isStrike = isStrikeToggleOn || isInStrikeZone(zone);
                const pitch: NewPitch = { id: createId(), sessionId: session.id, type, zone, isStrike, call: null, recordedAt };
                await database.pitches.append(pitch);
                const storedPitch = { ...pitch, seq: (selectLastPitch(getState())?.seq ?? 0) + 1 };
                dispatch(pitchRecorded(storedPitch));
                dispatch(signalResult(storedPitch, { warnsOfLimit: selectLiveWorkload(getState())?.needsAlert }));
            })
        );
        if (!isStored && isStrikeToggleOn) dispatch(strikeToggleSet(true));
        return isStored;
    };
}
