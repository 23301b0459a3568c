import { describeBackup, type Backup } from '../../domain/backup/format';
import { readBackupFile } from '../../domain/backup/parse';
import { useBackupReader } from '../../hooks/useBackupReader';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useServices } from '../../hooks/useServices';
import { openStore, openStoreOnNewFile, type OpenFailure, type OpenResult } from '../../state/openStore';
import { ActionButton, EmptyState, Screen } from '../common';

const EXPLANATIONS: Record<OpenFailure, string> = {
    damaged: 'The file that holds it is damaged or cannot be read.',
    newer: 'It was saved by a newer version of Mittmark. Update the app to open it.',
    unavailable: 'The phone’s storage may be full or busy.',
};

interface DatabaseErrorScreenProps {
    failure: OpenFailure;
    onResult: (result: OpenResult) => void;
}

export function DatabaseErrorScreen({ failure, onResult }: DatabaseErrorScreenProps) {
    const services = useServices();
    const requestConfirmation = useConfirmation();
    const readBackup = useBackupReader();

    async function confirmNewFile(backup?: Backup) {
        const continuation = backup ? `The backup takes its place. ${describeBackup(backup)}` : 'Mittmark starts empty.';
        const isConfirmed = await requestConfirmation({
            title: 'Set the old file aside?',
            message: `It stays on this phone, but is no longer used. ${continuation}`,
            confirmText: backup ? 'Restore' : 'Start empty',
            isDestructive: !backup,
        });
        if (isConfirmed) onResult(await openStoreOnNewFile(services, backup?.data));
    }

    async function restoreBackup() {
        const backup = await readBackup(() => services.filePicker.pickFile(readBackupFile));
        if (backup) await confirmNewFile(backup);
    }

    return (
        <Screen title="Mittmark">
            <EmptyState
                icon="database-alert-outline"
                title="Your data could not be opened"
                message={`${EXPLANATIONS[failure]} Nothing has been deleted.`}
                action={{ text: 'Try again', onPress: () => openStore(services).then(onResult), testID: 'retry' }}
            >
                <ActionButton
                    mode="text"
                    text="Set it aside and restore a backup"
                    onPress={restoreBackup}
                    testID="restore-backup"
                />
                <ActionButton
                    mode="text"
                    text="Set it aside and start empty"
                    onPress={() => confirmNewFile()}
                    testID="start-empty"
                />
            </EmptyState>
        </Screen>
    );
}
