import type { Outing } from '../../domain/outing';
import { selectActiveOuting } from '../sessions/sessionSelectors';
import type { AppDispatch, ThunkContext } from '../store';
import { queueWrite, type WriteThunk } from '../writes';

/** Queues a change to the active outing as the earlier writes left it. Does nothing if no session is active by then. */
export function queueOutingWrite(
    failureMessage: string,
    write: (outing: Outing, dispatch: AppDispatch, context: ThunkContext) => Promise<void>
): WriteThunk {
    return queueWrite(failureMessage, async (dispatch, getState, context) => {
        const outing = selectActiveOuting(getState());
        if (outing) await write(outing, dispatch, context);
    });
}
