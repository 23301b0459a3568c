import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { expoFilePicker } from '../../src/services/filePicker/expoFilePicker';
import { createExpoShareSheet, deleteOldExports } from '../../src/services/sharing/expoShareSheet';

// expo-file-system runs on the in-memory mock that it ships.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
beforeEach(() => jest.clearAllMocks());

function writeCacheFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.write(text);
    return file;
}

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

test('a PDF is shared under its readable name', async () => {
    printToFileAsync.mockResolvedValue({ uri: writeCacheFile('random.pdf', 'pdf').uri });
    await createExpoShareSheet().sharePdf('<p>', 'report.pdf', 'A4');
    expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ html: '<p>', width: 595, height: 842 });
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/report\.pdf$/), { mimeType: 'application/pdf' });
});

test('a shared image outlives its capture', async () => {
    const capture = writeCacheFile('capture.png', 'png');
    await createExpoShareSheet().shareImage(capture.uri, 'snapshot.png');
    capture.delete();
    expect(await getSharedFile().text()).toBe('png');
});

test('a second share is ignored while one is open', async () => {
    const shareSheet = createExpoShareSheet();
    await Promise.all([shareSheet.shareJson('{}', 'a.json'), shareSheet.shareJson('{}', 'b.json')]);
    expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('exports are deleted by the next launch', async () => {
    await createExpoShareSheet().shareJson('{}', 'backup.json');
    expect(getSharedFile().exists).toBe(true);
    deleteOldExports();
    expect(getSharedFile().exists).toBe(false);
});

test('the picker’s copy is deleted even if the file is refused', async () => {
    const copy = writeCacheFile('picked', 'text');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri }] });
    await expect(expoFilePicker.pickFile(({ byteCount }) => Promise.reject(new Error(`${byteCount} bytes`)))).rejects.toThrow(
        '4 bytes'
    );
    expect(copy.exists).toBe(false);
});
