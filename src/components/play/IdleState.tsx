import { router } from 'expo-router';
import { describeSession } from '../../domain/session';
import { useEndSession } from '../../hooks/useEndSession';
import { showTab } from '../../navigation';
import { setCurrentPitcher } from '../../state/appState/appStateThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectCurrentPitcher } from '../../state/pitchers/pitcherSelectors';
import { selectActivePitcher, selectActiveSession } from '../../state/sessions/sessionSelectors';
import { ActionButton, EmptyState } from '../common';

/** What Play Ball shows while the current pitcher has no active session. */
export function IdleState() {
    const dispatch = useAppDispatch();
    const endSession = useEndSession();
    const currentPitcher = useAppSelector(selectCurrentPitcher);
    const activePitcher = useAppSelector(selectActivePitcher);
    const activeSession = useAppSelector(selectActiveSession);

    if (!currentPitcher) {
        return (
            <EmptyState
                icon="account-question-outline"
                title="Add or choose a pitcher"
                message="Every pitch is charted under a pitcher’s name."
                action={{ text: 'Go to Pitchers', onPress: () => showTab('pitchers'), testID: 'go-to-pitchers' }}
            />
        );
    }

    const startAction = {
        text: 'Start session',
        onPress: () => router.push(`/pitcher/${currentPitcher.id}/new-session`),
        testID: 'start-session',
    };
    if (activePitcher && activeSession) {
        return (
            <EmptyState
                icon="pause-circle-outline"
                title={`${activePitcher.name}’s session is open`}
                message={`${describeSession(activeSession)}. End it before charting ${currentPitcher.name}.`}
                action={{ text: 'Resume', onPress: () => dispatch(setCurrentPitcher(activePitcher.id)), testID: 'resume-session' }}
            >
                <ActionButton mode="text" text="End session" onPress={endSession} testID="end-session" />
            </EmptyState>
        );
    }
    return (
        <EmptyState
            icon="baseball"
            title={currentPitcher.name}
            message="Chart a game or a bullpen, one tap a pitch."
            action={startAction}
        />
    );
}
