import type { AppData } from '../appData';
import { groupBy } from '../collections';
import { getCallRuling } from '../corrections';
import { MAX_PITCHERS } from '../pitcher';
import { hasTargets, MAX_SESSIONS_PER_PITCHER, type Session } from '../session';
import { InvalidBackupError } from './format';

function checkRule(isSatisfied: boolean, problem: string): void {
    if (!isSatisfied) throw new InvalidBackupError(problem);
}

function checkRows<Row>(rowName: string, rows: readonly Row[], isValid: (row: Row) => boolean, problem: string): void {
    const index = rows.findIndex((row) => !isValid(row));
    checkRule(index < 0, `${rowName} ${index + 1} in the backup ${problem}.`);
}

function checkIds({ pitchers, sessions, pitches, events, workload, plans }: AppData): void {
    const ids = [pitchers, sessions, pitches, events, workload, plans].flat().map(({ id }) => id);
    checkRule(new Set(ids).size === ids.length, 'Two records in the backup have the same id.');
}

function checkPitchers({ pitchers, sessions, workload, appState: { currentPitcherId } }: AppData): void {
    checkRule(pitchers.length <= MAX_PITCHERS, `The backup has ${pitchers.length} pitchers, and the limit is ${MAX_PITCHERS}.`);
    const hasPitcher = (pitcherId: string) => pitchers.some(({ id }) => id === pitcherId);
    checkRows('Session', sessions, ({ pitcherId }) => hasPitcher(pitcherId), 'belongs to no pitcher');
    checkRows('Workload entry', workload, ({ pitcherId }) => hasPitcher(pitcherId), 'belongs to no pitcher');
    checkRule(currentPitcherId === null || hasPitcher(currentPitcherId), 'The backup’s current pitcher is not among its pitchers.');

    const isWithinLimit = ({ id }: { id: string }) =>
        sessions.filter(({ pitcherId }) => pitcherId === id).length <= MAX_SESSIONS_PER_PITCHER;
    checkRows('Pitcher', pitchers, isWithinLimit, `has more than ${MAX_SESSIONS_PER_PITCHER} sessions`);
}

function hasOptionsOfItsKind(session: Session): boolean {
    if (session.kind === 'game') return session.gameId !== null && !hasTargets(session) && session.target === null;
    return session.gameId === null && !session.tracksCount && session.officialPitchCount === null;
}

function checkSessions({ sessions, appState }: AppData): void {
    const activeSessions = sessions.filter(({ status }) => status === 'active');
    checkRule(activeSessions.length <= 1, `The backup has ${activeSessions.length} active sessions, and only one can be open.`);
    checkRule(
        appState.activeSessionId === (activeSessions[0]?.id ?? null),
        'The backup names the wrong session as the active one.'
    );
    checkRows(
        'Session',
        sessions,
        ({ status, endedAt }) => (status === 'active') === (endedAt === null),
        'has an end time that does not fit its status'
    );
    checkRows('Session', sessions, hasOptionsOfItsKind, 'mixes the options of a game and a bullpen');
}

function checkTimelines({ sessions, pitches, events }: AppData): void {
    const sessionIds = new Set(sessions.map(({ id }) => id));
    checkRows('Pitch', pitches, ({ sessionId }) => sessionIds.has(sessionId), 'belongs to no session');
    checkRows('Event', events, ({ sessionId }) => sessionIds.has(sessionId), 'belongs to no session');
    checkRows(
        'Pitch',
        pitches,
        ({ call, isStrike }) => call === null || getCallRuling(call).isStrike === isStrike,
        'has a call that contradicts its result'
    );

    const pitchesBySession = groupBy(pitches, ({ sessionId }) => sessionId);
    const eventsBySession = groupBy(events, ({ sessionId }) => sessionId);
    const hasUnbrokenSeq = ({ id }: Session) =>
        (pitchesBySession.get(id) ?? [])
            .map(({ seq }) => seq)
            .sort((left, right) => left - right)
            .every((seq, index) => seq === index + 1);
    const hasOrderedEvents = ({ id }: Session) =>
        (eventsBySession.get(id) ?? []).every(
            ({ afterSeq }, index, all) => afterSeq <= (all[index + 1]?.afterSeq ?? pitchesBySession.get(id)?.length ?? 0)
        );
    checkRows('Session', sessions, hasUnbrokenSeq, 'has a missing or repeated pitch number');
    checkRows('Session', sessions, hasOrderedEvents, 'has events that are out of order');
}

/** Checks the rules that span rows. Throws `InvalidBackupError` for the first one that is broken. */
export function checkAppRules(data: AppData): void {
    checkPitchers(data);
    checkSessions(data);
    checkTimelines(data);
    checkIds(data);
}
