import { router } from 'expo-router';
import { useCallback } from 'react';
import { View } from 'react-native';
import type { Pitcher } from '../../domain/pitcher';
import { describeSession } from '../../domain/session';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { showTab } from '../../navigation';
import { useAppDispatch } from '../../state/hooks';
import { sessionOpened } from '../../state/review/reviewSlice';
import { selectPitcherOutings } from '../../state/sessions/sessionSelectors';
import { sharePitcherReport } from '../../state/sharing/sharingThunks';
import { ActionRow, AppText, Fill, IconButton, OutingRow, Row } from '../common';

interface StoredSessionsProps {
    pitcher: Pitcher;
}

export function StoredSessions({ pitcher }: StoredSessionsProps) {
    const dispatch = useAppDispatch();
    const outings = useFocusedSelector((state) => selectPitcherOutings(state, pitcher.id));

    const openSession = useCallback(
        (sessionId: string) => {
            dispatch(sessionOpened(sessionId));
            showTab('summary');
        },
        [dispatch]
    );

    if (outings.length === 0) {
        return (
            <AppText isMuted isCentered>
                No sessions yet
            </AppText>
        );
    }
    return (
        <View>
            {outings.map((outing) => (
                <Row key={outing.session.id}>
                    <Fill>
                        <OutingRow outing={outing} onOpen={openSession} testID="session-row" />
                    </Fill>
                    <IconButton
                        icon="pencil-outline"
                        label={`Edit ${describeSession(outing.session)}`}
                        onPress={() => router.navigate(`/session/${outing.session.id}/edit`)}
                        testID="edit-session"
                    />
                </Row>
            ))}
            <ActionRow
                icon="file-document-outline"
                title="Share PDF report"
                description="Sessions, progress and workload"
                onPress={() => dispatch(sharePitcherReport(pitcher))}
                testID="share-pitcher-report"
            />
        </View>
    );
}
