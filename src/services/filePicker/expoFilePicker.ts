import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { runBestEffort } from '../bestEffort';
import type { FilePicker } from './filePicker';

export const expoFilePicker: FilePicker = {
    async pickFile(readFile) {
        // Mail and storage apps give a JSON file any MIME type, so only its contents can identify it.
        const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
        if (!assets?.[0]) return null;
        const copy = new File(assets[0].uri);
        try {
            return await readFile({ byteCount: copy.size, readBytes: () => copy.bytes() });
        } finally {
            runBestEffort(() => copy.delete());
        }
    },
};
