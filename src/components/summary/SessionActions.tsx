import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useAppDispatch } from '../../state/hooks';
import { shareSessionReport } from '../../state/sharing/sharingThunks';
import { SPACE } from '../../styles/theme';
import { ActionButton, Row } from '../common';
import type { ReviewProps } from '../review';

export function SessionActions({ review }: ReviewProps) {
    const dispatch = useAppDispatch();
    const { id } = review.outing.session;
    const buttonProps = { mode: 'outlined', style: styles.button } as const;
    return (
        <Row wraps>
            <ActionButton
                {...buttonProps}
                text="Pitch log"
                icon="format-list-numbered"
                onPress={() => router.push(`/session/${id}/log`)}
                testID="open-log"
            />
            <ActionButton
                {...buttonProps}
                text="PDF report"
                icon="export-variant"
                onPress={() => dispatch(shareSessionReport(review))}
                testID="share-session-report"
            />
            <ActionButton
                {...buttonProps}
                text="Edit"
                icon="pencil-outline"
                onPress={() => router.push(`/session/${id}/edit`)}
                testID="edit-shown-session"
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    button: { flexGrow: 1, gap: 6, paddingHorizontal: SPACE.md },
});
