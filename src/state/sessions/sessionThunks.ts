import type { Tables } from '../../db/database';
import { getGameLoad } from '../../domain/armCare/workload';
import type { IsoDateTime } from '../../domain/calendar';
import { isDiscardedOnEnd, type Outing } from '../../domain/outing';
import { createSession, type Session, type SessionSetup } from '../../domain/session';
import { getRememberedOptions } from '../../domain/settings';
import { selectSituation } from '../charting/chartingSelectors';
import { selectPitcher } from '../pitchers/pitcherSelectors';
import { sessionOpened } from '../review/reviewSlice';
import type { AppThunk } from '../store';
import { commitMetadata, queueMetadataWrite, queueWrite, type WriteThunk } from '../writes';
import { activeSessionChanged } from './sessionActions';
import { selectActiveOuting, selectActiveSession, selectOuting, selectOutingOverLimit } from './sessionSelectors';

async function closeOuting(tables: Tables, outing: Outing, endedAt: IsoDateTime): Promise<void> {
    const { session } = outing;
    if (isDiscardedOnEnd(outing)) await tables.sessions.remove(session.id);
    else await tables.sessions.update(session.id, { status: 'complete', endedAt });
    await tables.appState.update({ activeSessionId: null });
}

/** Keeps a game's date and pitch count, so that rest days stay right without the session. */
async function archiveOuting(tables: Tables, outing: Outing): Promise<void> {
    const { id, pitcherId } = outing.session;
    const load = getGameLoad(outing);
    if (load) await tables.workload.insert([{ ...load, id, pitcherId }]);
    await tables.sessions.remove(id);
}

type GameContinuation = Pick<Session, 'gameId' | 'startSituation'>;

/** Ends the active session, removes the pitcher's oldest at the limit and starts the new one, in one transaction. */
function commitNewSession(pitcherId: string, setup: SessionSetup, continuation?: GameContinuation): AppThunk<Promise<void>> {
    return async (dispatch, getState, { createId, getCurrentTime }) => {
        const pitcher = selectPitcher(getState(), pitcherId);
        if (!pitcher) throw new Error(`Cannot start a session: pitcherId ${pitcherId} does not exist`);
        const activeOuting = selectActiveOuting(getState());
        const outingOverLimit = selectOutingOverLimit(getState(), pitcherId);
        const startedAt = getCurrentTime().toISOString();
        const session = { ...createSession({ id: createId(), pitcher, setup, startedAt }), ...continuation };
        await dispatch(
            commitMetadata(async (tables) => {
                if (activeOuting) await closeOuting(tables, activeOuting, startedAt);
                if (outingOverLimit) await archiveOuting(tables, outingOverLimit);
                await tables.sessions.insert([session]);
                await tables.settings.update(getRememberedOptions(setup));
                await tables.appState.update({ currentPitcherId: pitcherId, activeSessionId: session.id });
            })
        );
        dispatch(activeSessionChanged());
    };
}

export function startSession(pitcherId: string, setup: SessionSetup): WriteThunk {
    return queueWrite('Session not started', commitNewSession(pitcherId, setup));
}

/** Continues the active game with a reliever, who inherits its setup, inning and count. */
export function changePitcher(relieverId: string): WriteThunk {
    return queueWrite('Pitcher not changed', async (dispatch, getState) => {
        const session = selectActiveSession(getState());
        if (session?.kind !== 'game' || session.pitcherId === relieverId) return;
        await dispatch(
            commitNewSession(relieverId, session, { gameId: session.gameId, startSituation: selectSituation(getState()) })
        );
    });
}

export function endSession(): WriteThunk {
    return queueWrite('Session not ended', async (dispatch, getState, { getCurrentTime }) => {
        const activeOuting = selectActiveOuting(getState());
        if (!activeOuting) return;
        await dispatch(commitMetadata((tables) => closeOuting(tables, activeOuting, getCurrentTime().toISOString())));
        dispatch(activeSessionChanged());
        // A backdated session is not the latest, which Summary would otherwise show.
        dispatch(sessionOpened(activeOuting.session.id));
    });
}

type SessionChanges = Partial<Pick<Session, 'date' | 'comment' | 'officialPitchCount' | 'stalePromptAt'>>;

export function updateSession(sessionId: string, changes: SessionChanges): WriteThunk {
    return queueMetadataWrite('Session not saved', (tables) => tables.sessions.update(sessionId, changes));
}

export function deleteSession(sessionId: string, { keepsWorkload }: { keepsWorkload: boolean }): WriteThunk {
    return queueWrite('Session not deleted', async (dispatch, getState) => {
        const outing = selectOuting(getState(), sessionId);
        if (!outing) return;
        await dispatch(
            commitMetadata((tables) => (keepsWorkload ? archiveOuting(tables, outing) : tables.sessions.remove(sessionId)))
        );
    });
}
