import type { Settings } from '../../domain/settings';
import { commitMetadata, queueWrite, type WriteThunk } from '../writes';

export function updateSettings(changes: Partial<Settings>): WriteThunk {
    return queueWrite(
        'Setting not saved',
        commitMetadata((tables) => tables.settings.update(changes))
    );
}
