import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../../styles/theme';

interface ScrollColumnProps {
    /** Uses the whole width instead of a readable column. */
    isWide?: boolean;
    children: ReactNode;
    ref?: Ref<ScrollView>;
}

export function ScrollColumn({ isWide, children, ref }: ScrollColumnProps) {
    return (
        <ScrollView
            ref={ref}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !isWide && styles.column]}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { padding: SPACE.lg, gap: SPACE.lg },
    column: { width: '100%', maxWidth: SIZE.maxColumnWidth, alignSelf: 'center' },
});
