import { formatDate, type IsoDate, type IsoDateTime } from './calendar';
import { joinDetails } from './format';

export const MAX_SESSIONS_PER_PITCHER = 5;

export const SESSION_KINDS = ['game', 'bullpen'] as const;
export type SessionKind = (typeof SESSION_KINDS)[number];
export const SESSION_KIND_NAMES: Record<SessionKind, string> = { game: 'Game', bullpen: 'Bullpen' };

/** What is chosen when a session starts. */
export interface SessionSetup {
    kind: SessionKind;
    comment: string | null;
    date: IsoDate;
}

export interface Session extends SessionSetup {
    id: string;
    pitcherId: string;
    status: 'active' | 'complete';
    startedAt: IsoDateTime;
    endedAt: IsoDateTime | null;
    /** When the user was last asked whether to continue this session on a later day. */
    stalePromptAt: IsoDateTime | null;
}

export function sortNewestFirst(sessions: readonly Session[]): Session[] {
    const getSortKey = (session: Session) => session.date + session.startedAt + session.id;
    return [...sessions].sort((left, right) => (getSortKey(left) < getSortKey(right) ? 1 : -1));
}

/** Returns the session that must be removed before a pitcher with these sessions can start another. */
export function findSessionOverLimit(pitcherSessions: readonly Session[]): Session | undefined {
    return sortNewestFirst(pitcherSessions)[MAX_SESSIONS_PER_PITCHER - 1];
}

/** Example: "Bullpen · Jan 15, 2027". */
export function describeSession({ kind, date }: Session): string {
    return joinDetails(SESSION_KIND_NAMES[kind], formatDate(date));
}
