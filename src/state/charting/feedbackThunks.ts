import { describePitchAloud, getResult, type Pitch } from '../../domain/pitch';
import { runBestEffort } from '../../services/bestEffort';
import { selectActiveSession } from '../sessions/sessionSelectors';
import type { AppThunk } from '../store';
import { flashStarted } from './chartingSlice';

/** Signals the result of a stored pitch with a flash, a sound, a haptic and a screen reader announcement. */
export function signalResult(pitch: Pitch, { warnsOfLimit = false } = {}): AppThunk {
    return (dispatch, getState, { sound, haptics, announceText }) => {
        const { isSoundOn, isHapticsOn } = getState().settings;
        const result = getResult(pitch);
        dispatch(flashStarted({ zone: pitch.zone, result }));
        if (isSoundOn) runBestEffort(() => sound.play(result));
        if (isHapticsOn) runBestEffort(() => haptics.play(warnsOfLimit ? 'limit' : result));
        const session = selectActiveSession(getState());
        if (session) runBestEffort(() => announceText(describePitchAloud(pitch, session.pitchLabels)));
    };
}
