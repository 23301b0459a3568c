import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useModalFocus } from '../../hooks/useModalFocus';
import { RADIUS, SPACE } from '../../styles/theme';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';
import { Row } from './Row';

const MAX_WIDTH = 366;

interface AppDialogProps {
    title: string;
    /** Also called for a tap outside the dialog and for Android's back button. */
    onCancel: () => void;
    cancelText?: string;
    ignoresOutsideTap?: boolean;
    confirm?: ActionButtonProps;
    children: ReactNode;
}

/** Open for as long as it is mounted. */
export function AppDialog({ title, onCancel, cancelText = 'Cancel', ignoresOutsideTap, confirm, children }: AppDialogProps) {
    const { width, height } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    // In points: on iOS Paper splits a dialog's style over two nested views, where percentages would be of the wrong parent.
    const size = {
        width: Math.min(MAX_WIDTH, width - 2 * SPACE.md),
        maxHeight: height - insets.top - insets.bottom - 2 * SPACE.md,
    };

    useModalFocus();
    // A Paper dialog does not move for the keyboard.
    useEffect(() => Keyboard.dismiss(), []);

    return (
        <Portal>
            <Dialog
                visible
                dismissable={!ignoresOutsideTap}
                dismissableBackButton
                onDismiss={onCancel}
                style={[styles.dialog, size]}
            >
                <View role="dialog" aria-label={title} style={styles.body}>
                    <AppText variant="title" role="heading" style={styles.content}>
                        {title}
                    </AppText>
                    <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
                        {children}
                    </ScrollView>
                    <Row wraps style={styles.actions}>
                        <ActionButton mode="text" text={cancelText} onPress={onCancel} testID="cancel" />
                        {confirm && <ActionButton mode="filled" testID="confirm" style={styles.confirm} {...confirm} />}
                    </Row>
                </View>
            </Dialog>
        </Portal>
    );
}

const styles = StyleSheet.create({
    dialog: {
        alignSelf: 'center',
        marginHorizontal: 0,
        marginVertical: 0,
        borderRadius: RADIUS.card,
    },
    body: { flexShrink: 1, gap: SPACE.md },
    content: { gap: SPACE.md, paddingHorizontal: SPACE.xl },
    actions: { justifyContent: 'flex-end', paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
    confirm: { flexShrink: 1 },
});
