import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { runBestEffort } from '../../services/bestEffort';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { toastDismissed } from '../../state/toast/toastSlice';
import { RADIUS, SIZE, SPACE, useColors } from '../../styles/theme';
import { AppIcon, AppText, Row, Touchable } from '../common';

const DURATIONS_MS = { success: 3000, error: 6000 };

/** Shows the current toast over the header, where it covers neither the pad nor the totals. */
export function ToastHost() {
    const toast = useAppSelector((state) => state.toast);
    const dispatch = useAppDispatch();
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const { album } = useServices();

    useAnnouncement(toast?.message);
    useEffect(() => {
        if (!toast) return;
        const timer = setTimeout(() => dispatch(toastDismissed()), DURATIONS_MS[toast.tone]);
        return () => clearTimeout(timer);
    }, [toast, dispatch]);

    if (!toast) return null;
    const isError = toast.tone === 'error';
    return (
        <Portal>
            <View style={[styles.anchor, !toast.action && styles.ignoresTouches, { top: insets.top + SPACE.xs }]}>
                <Row style={[styles.toast, { backgroundColor: isError ? colors.ball : colors.strike }]}>
                    <AppIcon name={isError ? 'alert-circle' : 'check-circle'} color={colors.onFill} size={20} />
                    <AppText variant="label" role="alert" color={colors.onFill} style={styles.message} testID="toast">
                        {toast.message}
                    </AppText>
                    {toast.action === 'openPhotoSettings' && (
                        <Touchable
                            onPress={() => runBestEffort(album.openPermissionSettings)}
                            style={styles.action}
                            testID="toast-action"
                        >
                            <AppText variant="label" color={colors.onFill} fitsBox style={styles.actionText}>
                                Open Settings
                            </AppText>
                        </Touchable>
                    )}
                </Row>
            </View>
        </Portal>
    );
}

const styles = StyleSheet.create({
    anchor: { position: 'absolute', left: SPACE.sm, right: SPACE.sm, alignItems: 'center', pointerEvents: 'box-none' },
    ignoresTouches: { pointerEvents: 'none' },
    toast: {
        width: '100%',
        maxWidth: SIZE.maxColumnWidth,
        minHeight: SIZE.touchTarget,
        paddingHorizontal: SPACE.md,
        paddingVertical: SPACE.xs,
        borderRadius: RADIUS.panel,
    },
    message: { flex: 1 },
    action: { justifyContent: 'center' },
    actionText: { textDecorationLine: 'underline' },
});
