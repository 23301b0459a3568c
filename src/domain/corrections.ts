import type { Outing } from './outing';
import type { Call, Pitch } from './pitch';
import { isInStrikeZone } from './zones';

/** The fields that say what a pitch was ruled. They change together. */
export type Ruling = Pick<Pitch, 'isStrike' | 'call'>;

export function getCallRuling(call: Call): Ruling {
    return { call, isStrike: call !== 'hitBatter' };
}

/** A pitch's own call clears it, back to its cell's default result. */
export function toggleCall(pitch: Pitch, call: Call): Ruling {
    return pitch.call === call ? { call: null, isStrike: isInStrikeZone(pitch.zone) } : getCallRuling(call);
}

export function flipResult(pitch: Pitch): Ruling {
    return { call: null, isStrike: !pitch.isStrike };
}

/** Renumbers the later pitches and keeps every event between the same neighbours. */
export function removePitch({ session, pitches, events }: Outing, removed: Pitch): Outing {
    return {
        session,
        pitches: pitches.filter(({ id }) => id !== removed.id).map((pitch, index) => ({ ...pitch, seq: index + 1 })),
        events: events.map((event) => (event.afterSeq >= removed.seq ? { ...event, afterSeq: event.afterSeq - 1 } : event)),
    };
}
