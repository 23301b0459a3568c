import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, RADIUS, SPACE } from '../../styles/theme';
import { AppText } from './AppText';

interface CardProps {
    title?: string;
    children: ReactNode;
    testID?: string;
}

export function Card({ title, children, testID }: CardProps) {
    const styles = useStyles();
    return (
        <View style={styles.card} testID={testID}>
            {title !== undefined && (
                <AppText variant="heading" role="heading">
                    {title}
                </AppText>
            )}
            {children}
        </View>
    );
}

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        card: {
            gap: SPACE.md,
            padding: SPACE.lg,
            borderRadius: RADIUS.card,
            borderWidth: 1,
            borderColor: colors.divider,
            backgroundColor: colors.surface,
        },
    })
);
