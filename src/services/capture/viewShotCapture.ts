import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { ViewCapture } from './viewCapture';

export const viewShotCapture: ViewCapture = {
    async captureImage(viewRef, consumeImage) {
        const pathOrUri = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
        try {
            // iOS returns a bare path, and releases only that exact string.
            await consumeImage(pathOrUri.startsWith('/') ? `file://${pathOrUri}` : pathOrUri);
        } finally {
            releaseCapture(pathOrUri);
        }
    },
};
