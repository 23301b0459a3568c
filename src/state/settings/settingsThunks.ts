import type { Settings } from '../../domain/settings';
import { queueMetadataWrite, type WriteThunk } from '../writes';

export function updateSettings(changes: Partial<Settings>): WriteThunk {
    return queueMetadataWrite('Setting not saved', (tables) => tables.settings.update(changes));
}
