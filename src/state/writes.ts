import { readMetadata } from '../db/appData';
import type { Tables } from '../db/database';
import { metadataLoaded } from './loadActions';
import type { AppThunk, ThunkContext } from './store';
import { reportFailure, type ReportedThunk } from './toast/reportFailure';

/** Resolves to true once the write has committed. */
export type WriteThunk = ReportedThunk;

/**
 * Runs `write` after every earlier write has reached both the database and the store,
 * so `getState` inside it returns exactly what is stored.
 */
export function queueWrite(failureMessage: string, write: AppThunk<Promise<void>>): WriteThunk {
    return (dispatch, _getState, { enqueue }) => enqueue(() => dispatch(reportFailure(failureMessage, write)));
}

/** Commits `operation` and loads the resulting metadata, so that no reducer has to repeat the schema's cascades. */
export function commitMetadata(operation: (tables: Tables) => Promise<void>): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { database }) => {
        const metadata = await database.runTransaction(async (tables) => {
            await operation(tables);
            return readMetadata(tables);
        });
        dispatch(metadataLoaded(metadata));
    };
}

/** Queues a metadata write that does not depend on the store's state. */
export function queueMetadataWrite(
    failureMessage: string,
    operation: (tables: Tables, context: ThunkContext) => Promise<void>
): WriteThunk {
    return queueWrite(failureMessage, (dispatch, _getState, context) =>
        dispatch(commitMetadata((tables) => operation(tables, context)))
    );
}

export function waitForWrites(): AppThunk<Promise<void>> {
    return (_dispatch, _getState, { enqueue }) => enqueue(() => Promise.resolve());
}
