import { InvalidBackupError, type Backup } from '../domain/backup/format';
import { useConfirmation } from './useConfirmation';

/** The returned function resolves to the backup, or to null after a cancel or after telling the user why it was refused. */
export function useBackupReader(): (readBackup: () => Promise<Backup | null>) => Promise<Backup | null> {
    const requestConfirmation = useConfirmation();

    return async (readBackup) => {
        try {
            return await readBackup();
        } catch (error) {
            const cause = error instanceof InvalidBackupError ? error.message : 'The backup could not be read.';
            await requestConfirmation({ title: 'Not restored', message: `${cause} Nothing was changed.`, cancelText: 'OK' });
            return null;
        }
    };
}
