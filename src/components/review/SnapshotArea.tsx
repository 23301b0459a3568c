import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewRef } from '../../services/capture/viewCapture';
import { createThemedStyles, SPACE } from '../../styles/theme';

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

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        area: { gap: SPACE.lg, margin: -SPACE.lg, padding: SPACE.lg, backgroundColor: colors.background },
    })
);
