import { describeAppData, describeBackup, type Backup } from '../../domain/backup/format';
import { readBackupFile } from '../../domain/backup/parse';
import { useBackupReader } from '../../hooks/useBackupReader';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useServices } from '../../hooks/useServices';
import { selectAppData } from '../../state/backup/backupSelectors';
import { readReplacedData, restoreData, shareBackup } from '../../state/backup/backupThunks';
import { useAppSelector, useAppStore } from '../../state/hooks';
import { toastShown } from '../../state/toast/toastSlice';
import { ActionRow } from '../common';

export function BackupSettings() {
    const { dispatch, getState } = useAppStore();
    const { filePicker } = useServices();
    const requestConfirmation = useConfirmation();
    const readBackup = useBackupReader();
    const hasReplacedData = useAppSelector((state) => state.backup.hasReplacedData);

    async function confirmReplacement(
        backup: Backup,
        texts: { title: string; confirmText: string; success: string; warning?: string }
    ) {
        const replacement = `It replaces what is here now: ${describeAppData(selectAppData(getState()))}. That is kept, so you can swap back.`;
        const message = [describeBackup(backup), replacement, texts.warning].filter(Boolean).join('\n\n');
        if (!(await requestConfirmation({ title: texts.title, confirmText: texts.confirmText, message }))) return;
        if (await dispatch(restoreData(backup.data))) dispatch(toastShown({ tone: 'success', message: texts.success }));
    }

    async function restoreFromFile() {
        const backup = await readBackup(() => filePicker.pickFile(readBackupFile));
        const warning = hasReplacedData
            ? 'The data kept from the last restore is deleted. To save it, swap back to it first.'
            : undefined;
        if (backup)
            await confirmReplacement(backup, {
                title: 'Restore this backup?',
                confirmText: 'Restore',
                success: 'Backup restored',
                warning,
            });
    }

    async function swapData() {
        const backup = await readBackup(() => dispatch(readReplacedData()));
        if (backup)
            await confirmReplacement(backup, { title: 'Swap to the kept data?', confirmText: 'Swap', success: 'Data swapped' });
    }

    return (
        <>
            <ActionRow
                icon="tray-arrow-up"
                title="Back up"
                description="Everything in one file, to keep or to move to a new phone"
                onPress={() => dispatch(shareBackup())}
                testID="export-backup"
            />
            <ActionRow
                icon="tray-arrow-down"
                title="Restore"
                description="Replace what is here with a backup"
                onPress={restoreFromFile}
                testID="restore-backup"
            />
            {hasReplacedData && (
                <ActionRow
                    icon="swap-horizontal"
                    title="Swap back"
                    description="Return to the data that was replaced last"
                    onPress={swapData}
                    testID="swap-data"
                />
            )}
        </>
    );
}
