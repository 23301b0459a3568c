import type { EventDetails, SessionEvent } from '../../domain/sessionEvent';
import { queueOutingWrite } from '../charting/queueOutingWrite';
import type { WriteThunk } from '../writes';
import { eventRecorded } from './eventsSlice';

export function recordEvent(details: EventDetails): WriteThunk {
    return queueOutingWrite('Change not saved', async ({ session, pitches }, dispatch, { database, createId, getCurrentTime }) => {
        const recordedAt = getCurrentTime().toISOString();
        const event: SessionEvent = { id: createId(), sessionId: session.id, afterSeq: pitches.length, details, recordedAt };
        await database.events.insert([event]);
        dispatch(eventRecorded(event));
    });
}
