import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, SPACE } from '../../styles/theme';
import { AppText } from '../common';

interface SettingsSectionProps {
    title: string;
    children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps) {
    const styles = useStyles();
    return (
        <View style={styles.section}>
            <AppText variant="smallLabel" role="heading" isMuted style={styles.title}>
                {title}
            </AppText>
            {children}
        </View>
    );
}

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        section: { paddingBottom: SPACE.lg, borderBottomWidth: 1, borderColor: colors.divider },
        title: { marginBottom: SPACE.sm },
    })
);
