import type { Album } from '../../src/services/album/album';
import { downloadFile } from './download';

/** `mode` "denied" refuses permission until Settings is opened, and "full" fails every save. */
export function createBrowserAlbum(mode: string | null): Album {
    let isDenied = mode === 'denied';
    return {
        requestPermission: async () => (isDenied ? 'denied' : 'granted'),
        async save(imageUri) {
            if (mode === 'full') throw new Error('Simulated storage failure: album=full');
            downloadFile(imageUri, 'mittmark-snapshot.png');
        },
        async openPermissionSettings() {
            isDenied = false;
        },
    };
}
