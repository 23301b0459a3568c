import { flipResult, removePitch, toggleCall } from '../../domain/corrections';
import type { Call, Pitch, PitchChanges } from '../../domain/pitch';
import type { SessionEvent } from '../../domain/sessionEvent';
import { findTrailingEvent } from '../../domain/timeline';
import { eventRemoved } from '../events/eventsSlice';
import { lastPitchRemoved, pitchChanged } from '../pitches/pitchesSlice';
import { timelineReplaced } from '../sessions/sessionActions';
import type { AppThunk } from '../store';
import type { WriteThunk } from '../writes';
import { signalResult } from './feedbackThunks';
import { queueOutingWrite } from './queueOutingWrite';

function commitEventRemoval(event: SessionEvent): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { database }) => {
        await database.events.remove(event.id);
        dispatch(eventRemoved(event));
    };
}

/** Takes back the last pitch or event. */
export function undoLastEntry(): WriteThunk {
    return queueOutingWrite('Undo not saved', async (outing, dispatch, { database }) => {
        const trailingEvent = findTrailingEvent(outing);
        if (trailingEvent) {
            await dispatch(commitEventRemoval(trailingEvent));
        } else if (outing.pitches.length > 0) {
            await database.pitches.removeLast(outing.session.id);
            dispatch(lastPitchRemoved(outing.session.id));
        }
    });
}

/** A null `pitchId` means the pitch that is last when the write runs, so a quick tap reaches a pitch that was still being stored. */
function correctPitch(pitchId: string | null, getChanges: (pitch: Pitch) => PitchChanges): WriteThunk {
    return queueOutingWrite('Change not saved', async ({ pitches }, dispatch, { database }) => {
        const pitch = pitchId === null ? pitches.at(-1) : pitches.find(({ id }) => id === pitchId);
        if (!pitch) return;
        const changes = getChanges(pitch);
        await database.pitches.update(pitch.id, changes);
        const changedPitch = { ...pitch, ...changes };
        dispatch(pitchChanged(changedPitch));
        if (changedPitch.isStrike !== pitch.isStrike) dispatch(signalResult(changedPitch));
    });
}

export function flipLastPitch(): WriteThunk {
    return correctPitch(null, flipResult);
}

export function markLastPitch(call: Call): WriteThunk {
    return correctPitch(null, (pitch) => toggleCall(pitch, call));
}

export function updatePitch(pitchId: string, changes: PitchChanges): WriteThunk {
    return correctPitch(pitchId, () => changes);
}

export function deletePitch(pitchId: string): WriteThunk {
    return queueOutingWrite('Pitch not deleted', async (outing, dispatch, { database }) => {
        const pitch = outing.pitches.find(({ id }) => id === pitchId);
        if (!pitch) return;
        const changedOuting = removePitch(outing, pitch);
        await database.runTransaction(async (tables) => {
            await tables.pitches.removeBySession(outing.session.id);
            await tables.events.removeBySession(outing.session.id);
            await tables.pitches.insert(changedOuting.pitches);
            await tables.events.insert(changedOuting.events);
        });
        dispatch(timelineReplaced(changedOuting));
    });
}

export function deleteEvent(eventId: string): WriteThunk {
    return queueOutingWrite('Change not saved', async ({ events }, dispatch) => {
        const event = events.find(({ id }) => id === eventId);
        if (event) await dispatch(commitEventRemoval(event));
    });
}
