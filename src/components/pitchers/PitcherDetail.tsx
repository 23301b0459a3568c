import { StyleSheet } from 'react-native';
import type { Pitcher } from '../../domain/pitcher';
import { ActionButton, AppText, Card, Row } from '../common';
import { StoredSessions } from './StoredSessions';
import { usePitcherActions } from './usePitcherActions';

interface PitcherDetailProps {
    pitcher: Pitcher;
}

export function PitcherDetail({ pitcher }: PitcherDetailProps) {
    const { openEditForm, confirmDeletion } = usePitcherActions(pitcher);
    return (
        <Card title={pitcher.name}>
            {pitcher.notes !== null && <AppText isMuted>{pitcher.notes}</AppText>}

            <StoredSessions pitcher={pitcher} />
            <Row wraps style={styles.actions}>
                <ActionButton mode="text" text="Edit pitcher" icon="pencil-outline" onPress={openEditForm} testID="edit-pitcher" />
                <ActionButton
                    mode="text"
                    text="Delete"
                    icon="delete-outline"
                    isDestructive
                    onPress={confirmDeletion}
                    testID="delete-pitcher"
                />
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    actions: { justifyContent: 'space-between' },
});
