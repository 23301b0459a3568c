import { formatDate, type IsoDate, type IsoDateTime } from './calendar';
import { joinDetails } from './format';
import type { Pitcher } from './pitcher';
import { GAME_START, type Situation } from './situation';

export const MAX_SESSIONS_PER_PITCHER = 5;

export const SESSION_KINDS = ['game', 'bullpen'] as const;
export type SessionKind = (typeof SESSION_KINDS)[number];
export const SESSION_KIND_NAMES: Record<SessionKind, string> = { game: 'Game', bullpen: 'Bullpen' };

/** What is chosen when a session starts. */
export interface SessionSetup {
    kind: SessionKind;
    comment: string | null;
    date: IsoDate;
    tracksCount: boolean;
}

export interface Session extends SessionSetup {
    id: string;
    pitcherId: string;
    status: 'active' | 'complete';
    startedAt: IsoDateTime;
    endedAt: IsoDateTime | null;
    /** When the user was last asked whether to continue this session on a later day. */
    stalePromptAt: IsoDateTime | null;
    /** Shared by the sessions that changes of pitcher join into one game. Null for a bullpen. */
    gameId: string | null;
    /** What a reliever inherited. It is stored because the previous pitcher's session can be removed. */
    startSituation: Situation;
    /** The scorer's count, which replaces the charted one for workload only. */
    officialPitchCount: number | null;
}

interface NewSessionParameters {
    id: string;
    pitcher: Pitcher;
    setup: SessionSetup;
    startedAt: IsoDateTime;
}

/** Options that do not apply to the session's kind are switched off. */
export function createSession({ id, pitcher, setup, startedAt }: NewSessionParameters): Session {
    const isGame = setup.kind === 'game';
    return {
        id,
        pitcherId: pitcher.id,
        kind: setup.kind,
        comment: setup.comment,
        date: setup.date,
        status: 'active',
        startedAt,
        endedAt: null,
        stalePromptAt: null,
        gameId: isGame ? id : null,
        tracksCount: isGame && setup.tracksCount,
        startSituation: GAME_START,
        officialPitchCount: null,
    };
}

export function sortNewestFirst(sessions: readonly Session[]): Session[] {
    const getSortKey = (session: Session) => session.date + session.startedAt + session.id;
    return [...sessions].sort((left, right) => (getSortKey(left) < getSortKey(right) ? 1 : -1));
}

/** Example: "Bullpen · Jan 15, 2027". */
export function describeSession({ kind, date }: Session): string {
    return joinDetails(SESSION_KIND_NAMES[kind], formatDate(date));
}
