import { expoAlbum } from './src/services/album/expoAlbum';
import { runBestEffort } from './src/services/bestEffort';
import { createCommonServices } from './src/services/commonServices';
import { expoDatabaseFile } from './src/services/databaseFile/expoDatabaseFile';
import { expoFilePicker } from './src/services/filePicker/expoFilePicker';
import { createExpoShareSheet, deleteOldExports } from './src/services/sharing/expoShareSheet';
import { createExpoVoice } from './src/services/voice/expoVoice';
import { startApp } from './src/startApp';

startApp({
    ...createCommonServices(),
    databaseFile: expoDatabaseFile,
    album: expoAlbum,
    shareSheet: createExpoShareSheet(),
    filePicker: expoFilePicker,
    voice: createExpoVoice(),
});

runBestEffort(deleteOldExports);
