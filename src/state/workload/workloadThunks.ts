import type { WorkloadEntry } from '../../domain/armCare/workload';
import { commitMetadata, queueWrite, type WriteThunk } from '../writes';

type WorkloadDetails = Pick<WorkloadEntry, 'date' | 'pitchCount'>;

export function addWorkloadEntry(pitcherId: string, details: WorkloadDetails): WriteThunk {
    return queueWrite('Pitches not saved', (dispatch, _getState, { createId }) =>
        dispatch(commitMetadata((tables) => tables.workload.insert([{ ...details, id: createId(), pitcherId, gameId: null }])))
    );
}

export function updateWorkloadEntry(entryId: string, details: WorkloadDetails): WriteThunk {
    return queueWrite(
        'Pitches not saved',
        commitMetadata((tables) => tables.workload.update(entryId, details))
    );
}

export function deleteWorkloadEntry(entryId: string): WriteThunk {
    return queueWrite(
        'Pitches not removed',
        commitMetadata((tables) => tables.workload.remove(entryId))
    );
}
