import '@expo/metro-runtime';
import { enableScreens } from 'react-native-screens';
import { createCommonServices } from '../src/services/commonServices';
import { startApp } from '../src/startApp';
import { createBrowserAlbum } from './standIns/browserAlbum';
import { createBrowserDatabaseFile } from './standIns/browserDatabaseFile';
import { browserFilePicker } from './standIns/browserFilePicker';
import { browserShareSheet } from './standIns/browserShareSheet';
import { browserVoice } from './standIns/browserVoice';

const parameters = new URLSearchParams(window.location.search);

// The default on a phone: hides the tabs that are not focused.
enableScreens();

startApp({
    ...createCommonServices(),
    databaseFile: createBrowserDatabaseFile(parameters),
    album: createBrowserAlbum(parameters.get('album')),
    shareSheet: browserShareSheet,
    filePicker: browserFilePicker,
    voice: browserVoice,
});
