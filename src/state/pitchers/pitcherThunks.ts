import { PITCHER_LIMIT_MESSAGE, type PitcherDetails } from '../../domain/pitcher';
import { RuleViolationError } from '../toast/reportFailure';
import { commitMetadata, queueMetadataWrite, queueWrite, type WriteThunk } from '../writes';
import { selectIsAtPitcherLimit, selectPitchers } from './pitcherSelectors';

export function addPitcher(details: PitcherDetails): WriteThunk {
    return queueWrite('Pitcher not saved', async (dispatch, getState, { createId, getCurrentTime }) => {
        if (selectIsAtPitcherLimit(getState())) throw new RuleViolationError(PITCHER_LIMIT_MESSAGE);
        const isFirstPitcher = selectPitchers(getState()).length === 0;
        const pitcher = { ...details, id: createId(), createdAt: getCurrentTime().toISOString() };
        await dispatch(
            commitMetadata(async (tables) => {
                await tables.pitchers.insert([pitcher]);
                if (isFirstPitcher) await tables.appState.update({ currentPitcherId: pitcher.id });
            })
        );
    });
}

export function updatePitcher(pitcherId: string, details: PitcherDetails): WriteThunk {
    return queueMetadataWrite('Pitcher not saved', (tables) => tables.pitchers.update(pitcherId, details));
}

export function deletePitcher(pitcherId: string): WriteThunk {
    return queueMetadataWrite('Pitcher not deleted', (tables) => tables.pitchers.remove(pitcherId));
}
