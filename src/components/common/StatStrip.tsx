import { StyleSheet, View } from 'react-native';
import type { Figure } from '../../domain/statistics/figures';
import { SPACE } from '../../styles/theme';
import { AppText } from './AppText';

interface StatStripProps {
    stats: readonly Figure[];
}

export function StatStrip({ stats }: StatStripProps) {
    return (
        <View style={styles.strip}>
            {stats.map(({ id, label, value }) => (
                <View key={id} accessible style={styles.stat}>
                    <AppText variant="title" fitsBox isCentered testID={id}>
                        {value}
                    </AppText>
                    <AppText variant="caption" isMuted isCentered maxFontSizeMultiplier={1.3}>
                        {label}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    strip: { flexDirection: 'row', gap: SPACE.xs },
    stat: { flex: 1 },
});
