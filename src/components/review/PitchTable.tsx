import { StyleSheet, View } from 'react-native';
import { getPitchName } from '../../domain/pitchTypes';
import type { TypeTable } from '../../domain/statistics/figures';
import { createThemedStyles, SPACE } from '../../styles/theme';
import { AppText, PitchDot, Row } from '../common';

interface PitchTableProps {
    table: TypeTable;
    /** Rows get the ids `<prefix>-<type>`. */
    testIDPrefix: string;
}

export function PitchTable({ table: { columns, rows }, testIDPrefix }: PitchTableProps) {
    const styles = useStyles();
    return (
        <View>
            <View style={styles.header} aria-hidden>
                <AppText variant="caption" isMuted fitsBox style={styles.name}>
                    Pitch
                </AppText>
                {columns.map((column) => (
                    <AppText key={column} variant="caption" isMuted fitsBox style={styles.columnTitle}>
                        {column}
                    </AppText>
                ))}
            </View>
            {rows.map(({ type, label, values }) => (
                <View
                    key={type}
                    accessible
                    role="group"
                    aria-label={[getPitchName(label), ...values.map((value, index) => `${columns[index]} ${value}`)].join(', ')}
                    style={styles.row}
                    testID={`${testIDPrefix}-${type}`}
                >
                    <Row style={styles.name}>
                        <PitchDot type={type} />
                        <AppText variant="label" fitsBox>
                            {label}
                        </AppText>
                    </Row>
                    {values.map((value, index) => (
                        <AppText key={columns[index]} fitsBox style={styles.value}>
                            {value}
                        </AppText>
                    ))}
                </View>
            ))}
        </View>
    );
}

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        header: { flexDirection: 'row', paddingBottom: SPACE.xs },
        row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6, borderTopWidth: 1, borderColor: colors.divider },
        name: { flex: 1.35 },
        columnTitle: { flex: 1, textAlign: 'right' },
        value: { flex: 1, fontSize: 14, textAlign: 'right' },
    })
);
