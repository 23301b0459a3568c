import { groupBy } from '../../domain/collections';
import type { Session } from '../../domain/session';

/** Rows by session id, in recorded order. */
export type SessionIndex<Row> = Record<string, Row[]>;

export function indexBySession<Row extends { sessionId: string }>(rows: readonly Row[]): SessionIndex<Row> {
    return Object.fromEntries(groupBy(rows, (row) => row.sessionId));
}

export function dropDeletedSessions(draft: SessionIndex<unknown>, sessions: readonly Session[]): void {
    for (const sessionId of Object.keys(draft)) {
        if (!sessions.some((session) => session.id === sessionId)) delete draft[sessionId];
    }
}
