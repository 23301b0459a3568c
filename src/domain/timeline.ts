import { groupBy } from './collections';
import type { Outing } from './outing';
import type { Pitch } from './pitch';
import type { SessionEvent } from './sessionEvent';

export type TimelineEntry = Pitch | SessionEvent;

export function isPitch(entry: TimelineEntry): entry is Pitch {
    return 'seq' in entry;
}

/** Returns the pitches and events in the order in which they were recorded. */
export function buildTimeline({ pitches, events }: Outing): TimelineEntry[] {
    const eventsBySeq = groupBy(events, (event) => event.afterSeq);
    const timeline: TimelineEntry[] = eventsBySeq.get(0) ?? [];
    for (const pitch of pitches) {
        timeline.push(pitch);
        eventsBySeq.get(pitch.seq)?.forEach((event) => timeline.push(event));
    }
    return timeline;
}

/** Returns the last event if no pitch came after it. */
export function findTrailingEvent({ pitches, events }: Outing): SessionEvent | undefined {
    const lastEvent = events.at(-1);
    return lastEvent?.afterSeq === pitches.length ? lastEvent : undefined;
}
