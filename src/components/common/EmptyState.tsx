import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE, useColors } from '../../styles/theme';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

interface EmptyStateProps {
    icon: IconName;
    title: string;
    message: string;
    action: ActionButtonProps;
    /** Secondary actions. */
    children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps) {
    const colors = useColors();
    return (
        <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
            <AppIcon name={icon} color={colors.zoneLine} size={64} />
            <AppText variant="title" role="heading" isCentered style={styles.text}>
                {title}
            </AppText>
            <AppText isMuted isCentered style={styles.text}>
                {message}
            </AppText>
            <ActionButton {...action} style={styles.action} />
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, padding: SPACE.xl },
    text: { maxWidth: 320 },
    action: { marginTop: SPACE.lg, minWidth: 200 },
});
