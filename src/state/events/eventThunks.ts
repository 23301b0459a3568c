import type { Outing } from '../../domain/outing';
import { derivePlanProgress, getPlanMoveEvent, type PlanMove } from '../../domain/plans/progress';
import type { EventDetails, SessionEvent } from '../../domain/sessionEvent';
import { queueOutingWrite } from '../charting/queueOutingWrite';
import type { AppThunk } from '../store';
import type { WriteThunk } from '../writes';
import { eventRecorded } from './eventsSlice';

function commitEvent({ session, pitches }: Outing, details: EventDetails): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { database, createId, getCurrentTime }) => {
        const recordedAt = getCurrentTime().toISOString();
        const event: SessionEvent = { id: createId(), sessionId: session.id, afterSeq: pitches.length, details, recordedAt };
        await database.events.insert([event]);
        dispatch(eventRecorded(event));
    };
}

export function recordEvent(details: EventDetails): WriteThunk {
    return queueOutingWrite('Change not saved', (outing, dispatch) => dispatch(commitEvent(outing, details)));
}

export function movePlanStep(move: PlanMove): WriteThunk {
    return queueOutingWrite('Change not saved', async (outing, dispatch) => {
        const progress = derivePlanProgress(outing);
        const details = progress && getPlanMoveEvent(progress, move);
        if (details) await dispatch(commitEvent(outing, details));
    });
}
