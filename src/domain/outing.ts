import { toIsoDate } from './calendar';
import { sumBy } from './collections';
import { formatPitchCount, joinDetails } from './format';
import type { Pitch } from './pitch';
import type { Pitcher } from './pitcher';
import type { Session } from './session';
import type { SessionEvent } from './sessionEvent';

/** A session with everything that was recorded in it. */
export interface Outing {
    session: Session;
    pitches: readonly Pitch[];
    events: readonly SessionEvent[];
}

/** One outing in the context of its pitcher's stored outings. */
export interface OutingReview {
    pitcher: Pitcher;
    outing: Outing;
    /** Newest first; includes `outing`. */
    history: readonly Outing[];
}

/** The counts that differ from the charted one: the scorer's, and the whole game's for a pitcher who left it and came back. */
export function describeOtherCounts({ outing, history }: OutingReview): string {
    const { gameId, officialPitchCount } = outing.session;
    const gameOutings = history.filter(({ session }) => gameId !== null && session.gameId === gameId);
    return joinDetails(
        officialPitchCount !== null && `Official count: ${formatPitchCount(officialPitchCount)}`,
        gameOutings.length > 1 && `${sumBy(gameOutings, ({ pitches }) => pitches.length)} charted in this game`
    );
}

export function isDiscardedOnEnd({ session, pitches }: Outing): boolean {
    return session.status === 'active' && pitches.length === 0;
}

const STALE_AFTER_MS = 6 * 60 * 60 * 1000;

/** Whether the last activity was both on an earlier day and over six hours ago, so a game that passes midnight is not stale. */
export function isOutingStale({ session, pitches, events }: Outing, now: Date): boolean {
    const activityTimes = [session.startedAt, session.stalePromptAt, pitches.at(-1)?.recordedAt, events.at(-1)?.recordedAt];
    const lastActivityMs = Math.max(...activityTimes.map((time) => (time ? Date.parse(time) : 0)));
    return toIsoDate(new Date(lastActivityMs)) < toIsoDate(now) && now.getTime() - lastActivityMs > STALE_AFTER_MS;
}
