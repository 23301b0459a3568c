import { StyleSheet, View } from 'react-native';
import { buildTypeTable } from '../../domain/statistics/totals';
import { useAppSelector } from '../../state/hooks';
import { selectActiveOuting } from '../../state/sessions/sessionSelectors';
import { SPACE } from '../../styles/theme';
import { Card } from '../common';
import { HeatGrid } from '../grid';
import { PitchTable } from '../review';

/** The column beside the pad on a tablet. */
export function LiveStatistics() {
    const outing = useAppSelector(selectActiveOuting);
    if (!outing) return null;
    return (
        <View style={styles.column}>
            <HeatGrid pitches={outing.pitches} testIDPrefix="live-cell" fillsHeight />
            <Card>
                <PitchTable table={buildTypeTable(outing)} testIDPrefix="live-type-row" />
            </Card>
        </View>
    );
}

const styles = StyleSheet.create({
    column: { flex: 0.8, gap: SPACE.md, marginRight: SPACE.lg },
});
