import type { AppState, Tab } from '../../domain/appState';
import type { AppThunk } from '../store';
import { queueWrite, type WriteThunk } from '../writes';
import { appStateUpdated } from './appStateSlice';

export function commitAppState<Key extends keyof AppState>(key: Key, value: AppState[Key]): AppThunk<Promise<void>> {
    return async (dispatch, getState, { database }) => {
        if (getState().appState[key] === value) return;
        await database.appState.update({ [key]: value });
        dispatch(appStateUpdated({ [key]: value }));
    };
}

export function saveLastTab(tab: Tab): WriteThunk {
    return queueWrite('Could not save to this phone', commitAppState('lastTab', tab));
}

export function setCurrentPitcher(pitcherId: string): WriteThunk {
    return queueWrite('Pitcher not chosen', commitAppState('currentPitcherId', pitcherId));
}
