import type { Tables } from '../../db/database';
import type { IsoDateTime } from '../../domain/calendar';
import type { Outing } from '../../domain/outing';
import type { Session, SessionSetup } from '../../domain/session';
import { commitMetadata, queueWrite, type WriteThunk } from '../writes';
import { activeSessionChanged } from './sessionActions';
import { selectActiveOuting, selectSessionOverLimit } from './sessionSelectors';

async function closeOuting(tables: Tables, { session, pitches }: Outing, endedAt: IsoDateTime): Promise<void> {
    if (pitches.length === 0) await tables.sessions.remove(session.id);
    else await tables.sessions.update(session.id, { status: 'complete', endedAt });
    await tables.appState.update({ activeSessionId: null, currentPitcherId: session.pitcherId });
}

/** Ends the active session, removes the pitcher's oldest at the limit and starts the new one, in one transaction. */
export function startSession(pitcherId: string, setup: SessionSetup): WriteThunk {
    return queueWrite('Session not started', async (dispatch, getState, { createId, getCurrentTime }) => {
        const activeOuting = selectActiveOuting(getState());
        const sessionOverLimit = selectSessionOverLimit(getState(), pitcherId);
        const startedAt = getCurrentTime().toISOString();
        const session: Session = {
            ...setup,
            id: createId(),
            pitcherId,
            status: 'active',
            startedAt,
            endedAt: null,
            stalePromptAt: null,
        };
        await dispatch(
            commitMetadata(async (tables) => {
                if (activeOuting) await closeOuting(tables, activeOuting, startedAt);
                if (sessionOverLimit) await tables.sessions.remove(sessionOverLimit.id);
                await tables.sessions.insert([session]);
                await tables.appState.update({ currentPitcherId: pitcherId, activeSessionId: session.id });
            })
        );
        dispatch(activeSessionChanged());
    });
}

export function endSession(): WriteThunk {
    return queueWrite('Session not ended', async (dispatch, getState, { getCurrentTime }) => {
        const activeOuting = selectActiveOuting(getState());
        if (!activeOuting) return;
        await dispatch(commitMetadata((tables) => closeOuting(tables, activeOuting, getCurrentTime().toISOString())));
        dispatch(activeSessionChanged());
    });
}

export function updateSession(
    sessionId: string,
    changes: Partial<Pick<Session, 'date' | 'comment' | 'stalePromptAt'>>
): WriteThunk {
    return queueWrite(
        'Session not saved',
        commitMetadata((tables) => tables.sessions.update(sessionId, changes))
    );
}

export function deleteSession(sessionId: string): WriteThunk {
    return queueWrite(
        'Session not deleted',
        commitMetadata((tables) => tables.sessions.remove(sessionId))
    );
}
