import { readMetadata } from '../db/appData';
import type { Tables } from '../db/database';
import { metadataLoaded } from './loadActions';
import type { AppThunk } from './store';
import { toastShown } from './toast/toastSlice';

/** Resolves to true once the write has committed, or to false once its failure is on screen. Never rejects. */
export type WriteThunk = AppThunk<Promise<boolean>>;

/** A write refused by one of the app's rules. Its message is for the user. */
export class RuleViolationError extends Error {}

/**
 * Runs `write` after every earlier write has reached both the database and the store,
 * so `getState` inside it returns exactly what is stored.
 */
export function queueWrite(failureMessage: string, write: AppThunk<Promise<void>>): WriteThunk {
    return (dispatch, _getState, { enqueue }) =>
        enqueue(async () => {
            try {
                await dispatch(write);
                return true;
            } catch (error) {
                console.warn(`Write failed: ${failureMessage}`, error);
                dispatch(
                    toastShown({ tone: 'error', message: error instanceof RuleViolationError ? error.message : failureMessage })
                );
                return false;
            }
        });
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

export function waitForWrites(): AppThunk<Promise<void>> {
    return (_dispatch, _getState, { enqueue }) => enqueue(() => Promise.resolve());
}
