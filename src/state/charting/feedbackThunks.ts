import { getResult, type NewPitch } from '../../domain/pitch';
import { runBestEffort } from '../../services/bestEffort';
import type { AppThunk } from '../store';
import { flashStarted } from './chartingSlice';

/** Signals the result of a stored pitch. */
export function signalResult(pitch: NewPitch): AppThunk {
    return (dispatch, _getState, { sound }) => {
        const result = getResult(pitch);
        dispatch(flashStarted({ zone: pitch.zone, result }));
        runBestEffort(() => sound.play(result));
    };
}
