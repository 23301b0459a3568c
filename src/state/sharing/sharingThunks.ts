import { toIsoDate } from '../../domain/calendar';
import { buildFileName } from '../../domain/fileNames';
import type { OutingReview } from '../../domain/outing';
import type { Pitcher } from '../../domain/pitcher';
import type { ViewRef } from '../../services/capture/viewCapture';
import { renderPitcherReport } from '../../services/report/pitcherReport';
import { renderSessionReport } from '../../services/report/sessionReport';
import { selectPitcherOutings } from '../sessions/sessionSelectors';
import { reportFailure, type ReportedThunk } from '../toast/reportFailure';
import { toastShown } from '../toast/toastSlice';
import { selectCurrentAvailability, selectRecentWorkload } from '../workload/workloadSelectors';

const listNameParts = ({ pitcher, outing }: OutingReview) => [pitcher.name, outing.session.kind, outing.session.date];

export function saveSnapshot(viewRef: ViewRef): ReportedThunk {
    return reportFailure('Snapshot not saved', async (dispatch, _getState, { album, capture }) => {
        if ((await album.requestPermission()) === 'denied') {
            const message = 'Allow photo access in Settings to save snapshots';
            dispatch(toastShown({ tone: 'error', message, action: 'openPhotoSettings' }));
            return;
        }
        await capture.captureImage(viewRef, (imageUri) => album.save(imageUri));
        dispatch(toastShown({ tone: 'success', message: 'Snapshot saved to your photos' }));
    });
}

export function shareSnapshot(viewRef: ViewRef, review: OutingReview): ReportedThunk {
    return reportFailure('Could not share the snapshot', (_dispatch, _getState, { capture, shareSheet }) =>
        capture.captureImage(viewRef, (imageUri) => shareSheet.shareImage(imageUri, buildFileName(listNameParts(review), 'png')))
    );
}

export function shareSessionReport(review: OutingReview): ReportedThunk {
    return reportFailure('Could not share the report', (_dispatch, getState, { shareSheet }) =>
        shareSheet.sharePdf(renderSessionReport(review), buildFileName(listNameParts(review), 'pdf'), getState().settings.paperSize)
    );
}

export function sharePitcherReport(pitcher: Pitcher): ReportedThunk {
    return reportFailure('Could not share the report', (_dispatch, getState, { shareSheet, getCurrentTime }) => {
        const state = getState();
        const today = toIsoDate(getCurrentTime());
        const html = renderPitcherReport({
            pitcher,
            today,
            history: selectPitcherOutings(state, pitcher.id),
            workload: selectRecentWorkload(state, pitcher.id, today),
            availability: selectCurrentAvailability(state, pitcher.id, today),
        });
        return shareSheet.sharePdf(html, buildFileName([pitcher.name, 'report', today], 'pdf'), state.settings.paperSize);
    });
}
