import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker } from '../../src/services/filePicker/filePicker';

export const browserFilePicker: FilePicker = {
    async pickFile(readFile) {
        const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
        return file ? readFile({ byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) }) : null;
    },
};
