import type { AppThunk } from '../store';
import { toastShown } from './toastSlice';

/** Resolves to true on success, or to false once the failure is on screen. Never rejects. */
export type ReportedThunk = AppThunk<Promise<boolean>>;

/** An action refused by one of the app's rules. Its message is for the user. */
export class RuleViolationError extends Error {}

export function reportFailure(failureMessage: string, action: AppThunk<Promise<void>>): ReportedThunk {
    return async (dispatch) => {
        try {
            await dispatch(action);
            return true;
        } catch (error) {
            console.warn(`Action failed: ${failureMessage}`, error);
            dispatch(toastShown({ tone: 'error', message: error instanceof RuleViolationError ? error.message : failureMessage }));
            return false;
        }
    };
}
