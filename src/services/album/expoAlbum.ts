import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Linking } from 'react-native';
import type { Album } from './album';

export const expoAlbum: Album = {
    async requestPermission() {
        const isWriteOnly = true;
        const { granted } = await requestPermissionsAsync(isWriteOnly, []);
        return granted ? 'granted' : 'denied';
    },
    async save(imageUri) {
        // Passing an album would require read access on iOS.
        await Asset.create(imageUri);
    },
    openPermissionSettings: () => Linking.openSettings(),
};
