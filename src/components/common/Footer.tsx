import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, SIZE, SPACE } from '../../styles/theme';

interface FooterProps {
    children: ReactNode;
}

/** Keeps a screen's main action in reach of the thumb, below its scrolling content. */
export function Footer({ children }: FooterProps) {
    const styles = useStyles();
    return (
        <View style={styles.footer}>
            <View style={styles.content}>{children}</View>
        </View>
    );
}

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        footer: { alignItems: 'center', borderTopWidth: 1, borderColor: colors.divider },
        content: {
            width: '100%',
            maxWidth: SIZE.maxColumnWidth,
            gap: SPACE.sm,
            paddingHorizontal: SPACE.lg,
            paddingVertical: SPACE.sm,
        },
    })
);
