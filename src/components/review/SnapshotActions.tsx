import { StyleSheet } from 'react-native';
import type { ViewRef } from '../../services/capture/viewCapture';
import { useAppDispatch } from '../../state/hooks';
import { saveSnapshot, shareSnapshot } from '../../state/sharing/sharingThunks';
import { SIZE } from '../../styles/theme';
import { ActionButton, Row } from '../common';
import type { ReviewProps } from './ReviewScreen';

interface SnapshotActionsProps extends ReviewProps {
    viewRef: ViewRef;
    /** The buttons get the ids `save-<name>` and `share-<name>`. */
    testIDName: string;
}

export function SnapshotActions({ review, viewRef, testIDName }: SnapshotActionsProps) {
    const dispatch = useAppDispatch();
    return (
        <Row wraps>
            <ActionButton
                text="Save snapshot"
                icon="camera-outline"
                onPress={() => dispatch(saveSnapshot(viewRef))}
                style={styles.button}
                testID={`save-${testIDName}`}
            />
            <ActionButton
                mode="outlined"
                text="Share"
                icon="export-variant"
                onPress={() => dispatch(shareSnapshot(viewRef, review))}
                style={styles.button}
                testID={`share-${testIDName}`}
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    button: { flexGrow: 1, minHeight: SIZE.mainButton },
});
