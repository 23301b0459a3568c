import type { ViewRef } from '../../services/capture/viewCapture';
import type { AppThunk } from '../store';
import { toastShown } from '../toast/toastSlice';

export function saveSnapshot(viewRef: ViewRef): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { album, capture }) => {
        try {
            if ((await album.requestPermission()) === 'denied') {
                const message = 'Allow photo access in Settings to save snapshots';
                dispatch(toastShown({ tone: 'error', message, action: 'openPhotoSettings' }));
                return;
            }
            await capture.captureImage(viewRef, (imageUri) => album.save(imageUri));
            dispatch(toastShown({ tone: 'success', message: 'Snapshot saved to your photos' }));
        } catch (error) {
            console.warn('Snapshot failed', error);
            dispatch(toastShown({ tone: 'error', message: 'Snapshot not saved' }));
        }
    };
}
