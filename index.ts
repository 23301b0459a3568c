import { AccessibilityInfo } from 'react-native';
import { expoAlbum } from './src/services/album/expoAlbum';
import { runBestEffort } from './src/services/bestEffort';
import { createCommonServices } from './src/services/commonServices';
import { expoFilePicker } from './src/services/filePicker/expoFilePicker';
import { createExpoShareSheet, deleteOldExports } from './src/services/sharing/expoShareSheet';
import { createExpoVoice } from './src/services/voice/expoVoice';
import { startApp } from './src/startApp';

startApp({
    ...createCommonServices(),
    album: expoAlbum,
    shareSheet: createExpoShareSheet(),
    filePicker: expoFilePicker,
    voice: createExpoVoice(),
    announceText: AccessibilityInfo.announceForAccessibility,
});

runBestEffort(deleteOldExports);
