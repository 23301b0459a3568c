import type { NewPitch } from '../../domain/pitch';
import type { PitchType } from '../../domain/pitchTypes';
import { isInStrikeZone, type Zone } from '../../domain/zones';
import { commitAppState } from '../appState/appStateThunks';
import { lastPitchRemoved, pitchRecorded } from '../pitches/pitchesSlice';
import { selectActiveOuting, selectActiveSession } from '../sessions/sessionSelectors';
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
                const pitch: NewPitch = { id: createId(), sessionId: session.id, type, zone, isStrike, recordedAt };
                await database.pitches.append(pitch);
                const storedPitch = { ...pitch, seq: (selectLastPitch(getState())?.seq ?? 0) + 1 };
                dispatch(pitchRecorded(storedPitch));
                dispatch(signalResult(storedPitch));
            })
        );
        if (!isStored && isStrikeToggleOn) dispatch(strikeToggleSet(true));
        return isStored;
    };
}

export function undoLastEntry(): WriteThunk {
    return queueWrite('Undo not saved', async (dispatch, getState, { database }) => {
        const outing = selectActiveOuting(getState());
        if (!outing || outing.pitches.length === 0) return;
        await database.pitches.removeLast(outing.session.id);
        dispatch(lastPitchRemoved(outing.session.id));
    });
}
