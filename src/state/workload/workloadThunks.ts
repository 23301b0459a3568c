import type { WorkloadEntry } from '../../domain/armCare/workload';
import { queueMetadataWrite, type WriteThunk } from '../writes';

type WorkloadDetails = Pick<WorkloadEntry, 'date' | 'pitchCount'>;

export function addWorkloadEntry(pitcherId: string, details: WorkloadDetails): WriteThunk {
    return queueMetadataWrite('Pitches not saved', (tables, { createId }) =>
        tables.workload.insert([{ ...details, id: createId(), pitcherId, gameId: null }])
    );
}

export function updateWorkloadEntry(entryId: string, details: WorkloadDetails): WriteThunk {
    return queueMetadataWrite('Pitches not saved', (tables) => tables.workload.update(entryId, details));
}

export function deleteWorkloadEntry(entryId: string): WriteThunk {
    return queueMetadataWrite('Pitches not removed', (tables) => tables.workload.remove(entryId));
}
