import type { BackupFile } from '../../domain/backup/parse';

export interface FilePicker {
    /** Resolves to what `readFile` returns, or to null if the user cancelled. The file is readable only during that call. */
    pickFile<Result>(readFile: (file: BackupFile) => Promise<Result>): Promise<Result | null>;
}
