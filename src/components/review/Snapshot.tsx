import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewRef } from '../../services/capture/viewCapture';
import { useAppDispatch } from '../../state/hooks';
import { saveSnapshot } from '../../state/review/snapshotThunks';
import { createThemedStyles, SPACE } from '../../styles/theme';
import { ActionButton } from '../common';

interface SnapshotAreaProps {
    viewRef: ViewRef;
    children: ReactNode;
}

/** What a snapshot shows. It extends over the screen's padding, which becomes the image's margin. */
export function SnapshotArea({ viewRef, children }: SnapshotAreaProps) {
    const styles = useStyles();
    // Without collapsable={false} and a solid background there is no native view to capture, or a transparent image.
    return (
        <View ref={viewRef} collapsable={false} style={styles.area} testID="snapshot-area">
            {children}
        </View>
    );
}

interface SnapshotActionsProps {
    viewRef: ViewRef;
    /** The save button gets the id `save-<name>`. */
    testIDName: string;
}

export function SnapshotActions({ viewRef, testIDName }: SnapshotActionsProps) {
    const dispatch = useAppDispatch();
    return (
        <ActionButton
            text="Save snapshot"
            icon="camera-outline"
            onPress={() => dispatch(saveSnapshot(viewRef))}
            testID={`save-${testIDName}`}
        />
    );
}

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        area: { gap: SPACE.lg, margin: -SPACE.lg, padding: SPACE.lg, backgroundColor: colors.background },
    })
);
