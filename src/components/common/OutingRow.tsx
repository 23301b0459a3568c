import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../domain/calendar';
import { formatPitchCount, joinDetails } from '../../domain/format';
import type { Outing } from '../../domain/outing';
import { SESSION_KIND_NAMES } from '../../domain/session';
import { computeTotals } from '../../domain/statistics/totals';
import { createThemedStyles, RADIUS, SPACE } from '../../styles/theme';
import { AppText } from './AppText';
import { Bar } from './Bar';
import { Fill } from './Row';
import { Touchable } from './Touchable';

interface OutingRowProps {
    outing: Outing;
    isShown?: boolean;
    onOpen: (sessionId: string) => void;
    testID: string;
}

export const OutingRow = memo(function OutingRow({ outing: { session, pitches }, isShown, onOpen, testID }: OutingRowProps) {
    const styles = useStyles();
    const { pitchCount, strikePercent, strikeRate } = computeTotals(pitches);
    const date = formatDate(session.date);
    const details = joinDetails(
        SESSION_KIND_NAMES[session.kind],
        formatPitchCount(pitchCount),
        session.status === 'active' && 'Open'
    );

    return (
        <Touchable
            accessibilityHint="Opens this session"
            accessibilityState={{ selected: isShown }}
            onPress={() => onOpen(session.id)}
            style={[styles.row, isShown && styles.shownRow]}
            testID={testID}
        >
            <Fill style={styles.description}>
                <AppText variant="label">{date}</AppText>
                <AppText variant="caption" isMuted>
                    {details}
                </AppText>
            </Fill>
            <Fill style={styles.result}>
                <AppText variant="label" fitsBox style={styles.percent}>
                    {strikePercent}
                </AppText>
                <Bar fraction={strikeRate} />
            </Fill>
        </Touchable>
    );
});

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        row: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACE.sm,
            marginHorizontal: -SPACE.sm,
            paddingHorizontal: SPACE.sm,
            paddingVertical: 6,
            borderRadius: RADIUS.panel,
        },
        shownRow: { backgroundColor: colors.tint },
        description: { flex: 2.2 },
        result: { gap: SPACE.xs },
        percent: { textAlign: 'right' },
    })
);
