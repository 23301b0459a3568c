import type { Album } from './album/album';
import type { ViewCapture } from './capture/viewCapture';
import type { DatabaseFile } from './databaseFile/databaseFile';
import type { SoundPlayer } from './sound/soundPlayer';

/** Everything that the app needs from the device. An entry point builds these and passes them to `startApp`. */
export interface Services {
    databaseFile: DatabaseFile;
    sound: SoundPlayer;
    capture: ViewCapture;
    album: Album;
    createId(): string;
    getCurrentTime(): Date;
}
