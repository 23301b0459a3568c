import { router } from 'expo-router';
import { View } from 'react-native';
import { useAppDispatch } from '../../state/hooks';
import { shareSessionReport } from '../../state/sharing/sharingThunks';
import { ActionRow, Card } from '../common';
import type { ReviewProps } from '../review';

export function SessionLinks({ review }: ReviewProps) {
    const dispatch = useAppDispatch();
    const { id } = review.outing.session;
    return (
        <Card>
            <View>
                <ActionRow
                    icon="file-document-outline"
                    title="Share PDF report"
                    onPress={() => dispatch(shareSessionReport(review))}
                    testID="share-session-report"
                />
                <ActionRow
                    icon="format-list-numbered"
                    title="Pitch log"
                    onPress={() => router.push(`/session/${id}/log`)}
                    testID="open-log"
                />
                <ActionRow
                    icon="pencil-outline"
                    title="Edit session"
                    onPress={() => router.push(`/session/${id}/edit`)}
                    testID="edit-shown-session"
                />
            </View>
        </Card>
    );
}
