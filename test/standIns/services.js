import { randomUUID } from 'node:crypto';
import { buildFile } from '../support/builders';
import { openNodeConnection } from './nodeConnection';

function createRecordingPlayer() {
    const played = [];
    return { played, preload: async () => undefined, play: async (name) => void played.push(name) };
}

function createAlbum() {
    const album = {
        permission: 'granted',
        isFull: false,
        savedUris: [],
        settingsOpenCount: 0,
        requestPermission: async () => album.permission,
        async save(uri) {
            if (album.isFull) throw new Error('Simulated storage failure');
            album.savedUris.push(uri);
        },
        openPermissionSettings: async () => void album.settingsOpenCount++,
    };
    return album;
}

function createDisplay() {
    const display = {
        isKeptAwake: false,
        isSplashVisible: true,
        setKeepAwake: async (isEnabled) => void (display.isKeptAwake = isEnabled),
        allowRotation: async () => undefined,
        hideSplashScreen: () => void (display.isSplashVisible = false),
    };
    return display;
}

function createShareSheet() {
    const sharedFiles = [];
    const shareFile = async (content, fileName, paperSize) => void sharedFiles.push({ content, fileName, paperSize });
    return { sharedFiles, shareImage: shareFile, sharePdf: shareFile, shareJson: shareFile };
}

/** Picks a file that holds `text`, or cancels while that is null. */
function createFilePicker() {
    const filePicker = {
        text: null,
        pickFile: async (readFile) => (filePicker.text === null ? null : readFile(buildFile(filePicker.text))),
    };
    return filePicker;
}

/** Services that record their calls, on an in-memory SQLite. The clock starts on Monday 2027-01-11 and advances 1 ms a read. */
export function createTestServices(connection = openNodeConnection()) {
    let timestamp = new Date(2027, 0, 11, 18).getTime();
    const announcements = [];
    const spokenTexts = [];
    return {
        connection,
        databaseFile: { open: async () => connection },
        sound: createRecordingPlayer(),
        capture: { captureImage: (_viewRef, consumeImage) => consumeImage('file:///capture.png') },
        album: createAlbum(),
        shareSheet: createShareSheet(),
        filePicker: createFilePicker(),
        haptics: createRecordingPlayer(),
        voice: { spokenTexts, speak: async (text) => void spokenTexts.push(text) },
        display: createDisplay(),
        announcements,
        announceText: (text) => announcements.push(text),
        createId: randomUUID,
        getCurrentTime: () => new Date(timestamp++),
        setCurrentTime: (date) => void (timestamp = date.getTime()),
    };
}
