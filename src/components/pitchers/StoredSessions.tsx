import { router } from 'expo-router';
import { View } from 'react-native';
import { describeSession } from '../../domain/session';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { showTab } from '../../navigation';
import { useAppDispatch } from '../../state/hooks';
import { sessionOpened } from '../../state/review/reviewSlice';
import { selectPitcherOutings } from '../../state/sessions/sessionSelectors';
import { AppText, Fill, IconButton, OutingRow, Row } from '../common';

interface StoredSessionsProps {
    pitcherId: string;
}

export function StoredSessions({ pitcherId }: StoredSessionsProps) {
    const dispatch = useAppDispatch();
    const outings = useFocusedSelector((state) => selectPitcherOutings(state, pitcherId));

    function openSession(sessionId: string) {
        dispatch(sessionOpened(sessionId));
        showTab('summary');
    }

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
                        <OutingRow outing={outing} onPress={() => openSession(outing.session.id)} testID="session-row" />
                    </Fill>
                    <IconButton
                        icon="pencil-outline"
                        label={`Edit ${describeSession(outing.session)}`}
                        onPress={() => router.navigate(`/session/${outing.session.id}/edit`)}
                        testID="edit-session"
                    />
                </Row>
            ))}
        </View>
    );
}
