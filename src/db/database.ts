import type { AppState } from '../domain/appState';
import type { WorkloadEntry } from '../domain/armCare/workload';
import type { Pitch } from '../domain/pitch';
import type { Pitcher } from '../domain/pitcher';
import type { Plan } from '../domain/plans/plan';
import type { Session } from '../domain/session';
import type { SessionEvent } from '../domain/sessionEvent';
import type { Settings } from '../domain/settings';

export interface Collection<Row> {
    list(): Promise<Row[]>;
    insert(rows: readonly Row[]): Promise<void>;
    update(id: string, changes: Partial<Row>): Promise<void>;
    /** Also removes the rows that belong to this one. */
    remove(id: string): Promise<void>;
}

export interface SingleRow<Row> {
    read(): Promise<Row>;
    update(changes: Partial<Row>): Promise<void>;
}

export interface SessionCollection<Row> extends Collection<Row> {
    removeBySession(sessionId: string): Promise<void>;
}

interface PitchCollection extends Omit<SessionCollection<Pitch>, 'remove'> {
    /** Stores the pitch with the next `seq`. Rejects unless its session is active. */
    append(pitch: Omit<Pitch, 'seq'>): Promise<void>;
    /** Does nothing if the session is complete or has no pitches. */
    removeLast(sessionId: string): Promise<void>;
}

/** The data that the last restore replaced, as the text of a backup. */
interface ReplacedData {
    exists(): Promise<boolean>;
    /** Rejects if there is none. */
    read(): Promise<string>;
    write(backupText: string): Promise<void>;
}

/** Inserts reject a sixth pitcher, a pitcher's sixth session and a second active session. */
export interface Tables {
    pitchers: Collection<Pitcher>;
    sessions: Collection<Session>;
    pitches: PitchCollection;
    events: SessionCollection<SessionEvent>;
    workload: Collection<WorkloadEntry>;
    plans: Collection<Plan>;
    settings: SingleRow<Settings>;
    appState: SingleRow<AppState>;
    replacedData: ReplacedData;
}

/** Calls run one at a time, in call order. A call on a table is its own transaction. */
export interface Database extends Tables {
    /** Commits all of `operation` or none of it. It must use its `tables` argument: a call on the database would deadlock. */
    runTransaction<Result>(operation: (tables: Tables) => Promise<Result>): Promise<Result>;
}
