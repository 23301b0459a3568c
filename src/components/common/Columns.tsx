import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useIsTablet } from '../../hooks/useIsTablet';
import { SPACE } from '../../styles/theme';
import { ScrollColumn } from './ScrollColumn';

interface ColumnsProps {
    first: ReactNode;
    second: ReactNode;
    scrollRef?: Ref<ScrollView>;
}

/** Scrolling content in two columns on a tablet and in one on a phone. */
export function Columns({ first, second, scrollRef }: ColumnsProps) {
    const isTablet = useIsTablet();
    const columnStyle = [styles.column, isTablet && styles.halfWidth];
    return (
        <ScrollColumn ref={scrollRef} isWide>
            <View style={[styles.column, isTablet && styles.row]}>
                <View style={columnStyle}>{first}</View>
                <View style={columnStyle}>{second}</View>
            </View>
        </ScrollColumn>
    );
}

const styles = StyleSheet.create({
    column: { gap: SPACE.lg },
    row: { flexDirection: 'row' },
    halfWidth: { flex: 1 },
});
