import type { Album } from './album/album';
import type { ViewCapture } from './capture/viewCapture';
import type { DatabaseFile } from './databaseFile/databaseFile';
import type { Display } from './display/display';
import type { FilePicker } from './filePicker/filePicker';
import type { Haptics } from './haptics/haptics';
import type { ShareSheet } from './sharing/shareSheet';
import type { SoundPlayer } from './sound/soundPlayer';
import type { Voice } from './voice/voice';

/** Everything that the app needs from the device. An entry point builds these and passes them to `startApp`. */
export interface Services {
    databaseFile: DatabaseFile;
    sound: SoundPlayer;
    haptics: Haptics;
    voice: Voice;
    display: Display;
    capture: ViewCapture;
    album: Album;
    shareSheet: ShareSheet;
    filePicker: FilePicker;
    /** Speaks through the screen reader, if one is on. */
    announceText(text: string): void;
    createId(): string;
    getCurrentTime(): Date;
}
