import { formatDate, type IsoDate, type IsoDateTime } from './calendar';
import { joinDetails } from './format';
import type { Pitcher } from './pitcher';
import type { PitchLabels } from './pitchTypes';
import type { SessionPlan } from './plans/plan';
import { GAME_START, type Situation } from './situation';
import type { Zone } from './zones';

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
    usesTargets: boolean;
    recordsSpeed: boolean;
    plan: SessionPlan | null;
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
    /** The pitcher's labels when the session started. */
    pitchLabels: PitchLabels;
    /** The target that was set by hand for the next pitches. */
    target: Zone | null;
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
        pitchLabels: pitcher.pitchLabels,
        usesTargets: !isGame && setup.usesTargets,
        target: null,
        plan: isGame ? null : setup.plan,
        recordsSpeed: setup.recordsSpeed,
    };
}

export function hasTargets({ usesTargets, plan }: Session): boolean {
    return usesTargets || plan !== null;
}

export function sortNewestFirst(sessions: readonly Session[]): Session[] {
    const getSortKey = (session: Session) => session.date + session.startedAt + session.id;
    return [...sessions].sort((left, right) => (getSortKey(left) < getSortKey(right) ? 1 : -1));
}

/** Example: "Bullpen · Jan 15, 2027". */
export function describeSession({ kind, date }: Session): string {
    return joinDetails(SESSION_KIND_NAMES[kind], formatDate(date));
}
