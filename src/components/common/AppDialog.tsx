import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { RADIUS, SPACE } from '../../styles/theme';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';
import { Row } from './Row';

interface AppDialogProps {
    title: string;
    /** Also called for a tap outside the dialog and for Android's back button. */
    onCancel: () => void;
    cancelText?: string;
    confirm?: ActionButtonProps;
    children: ReactNode;
}

/** Open for as long as it is mounted. */
export function AppDialog({ title, onCancel, cancelText = 'Cancel', confirm, children }: AppDialogProps) {
    // A Paper dialog does not move for the keyboard.
    useEffect(() => Keyboard.dismiss(), []);

    return (
        <Portal>
            <Dialog visible onDismiss={onCancel} style={styles.dialog}>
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
        width: '92%',
        maxWidth: 400,
        maxHeight: '94%',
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
