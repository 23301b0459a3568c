import { AccessibilityInfo } from 'react-native';
import { expoAlbum } from './src/services/album/expoAlbum';
import { createCommonServices } from './src/services/commonServices';
import { createExpoVoice } from './src/services/voice/expoVoice';
import { startApp } from './src/startApp';

startApp({
    ...createCommonServices(),
    album: expoAlbum,
    voice: createExpoVoice(),
    announceText: AccessibilityInfo.announceForAccessibility,
});
