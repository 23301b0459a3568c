import { AccessibilityInfo } from 'react-native';
import { expoAlbum } from './src/services/album/expoAlbum';
import { createCommonServices } from './src/services/commonServices';
import { startApp } from './src/startApp';

startApp({ ...createCommonServices(), album: expoAlbum, announceText: AccessibilityInfo.announceForAccessibility });
