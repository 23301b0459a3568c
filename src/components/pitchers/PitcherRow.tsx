import { StyleSheet, View } from 'react-native';
import { formatQuantity } from '../../domain/format';
import { describePitcher, getInitials, type Pitcher } from '../../domain/pitcher';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useToday } from '../../hooks/useToday';
import { useAppSelector } from '../../state/hooks';
import { selectPitcherOutings } from '../../state/sessions/sessionSelectors';
import { selectCurrentAvailability } from '../../state/workload/workloadSelectors';
import { createThemedStyles, RADIUS, SIZE, SPACE, useColors } from '../../styles/theme';
import { AvailabilityChip } from '../armCare';
import { AppIcon, AppText, Fill, Row, Touchable } from '../common';
import { PitcherSwipeActions } from './PitcherSwipeActions';

interface PitcherRowProps {
    pitcher: Pitcher;
    isCurrent: boolean;
    onPress: () => void;
}

export function PitcherRow({ pitcher, isCurrent, onPress }: PitcherRowProps) {
    const styles = useStyles();
    const colors = useColors();
    const sessionCount = useAppSelector((state) => selectPitcherOutings(state, pitcher.id).length);

    return (
        <PitcherSwipeActions pitcher={pitcher}>
            <Touchable
                aria-expanded={isCurrent}
                onPress={onPress}
                style={[styles.row, isCurrent && styles.currentRow]}
                testID="pitcher-row"
            >
                <View style={styles.avatar} aria-hidden>
                    <AppText variant="heading" color={colors.onPrimary} fitsBox>
                        {getInitials(pitcher.name)}
                    </AppText>
                </View>
                <Fill style={styles.description}>
                    <AppText variant="heading">{pitcher.name}</AppText>
                    <AppText variant="caption" isMuted>
                        {describePitcher(pitcher)}
                    </AppText>
                    <Row wraps style={styles.status}>
                        <AppText variant="caption" isMuted>
                            {formatQuantity(sessionCount, 'session')}
                        </AppText>
                        <TodayAvailability pitcherId={pitcher.id} />
                    </Row>
                </Fill>
                <AppIcon name={isCurrent ? 'check-circle' : 'chevron-right'} color={colors.primary} />
            </Touchable>
        </PitcherSwipeActions>
    );
}

function TodayAvailability({ pitcherId }: { pitcherId: string }) {
    const today = useToday();
    const availability = useFocusedSelector((state) => selectCurrentAvailability(state, pitcherId, today));
    return <AvailabilityChip availability={availability} testID="availability" />;
}

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        row: {
            minHeight: SIZE.listRow,
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACE.md,
            paddingHorizontal: SPACE.md,
            paddingVertical: SPACE.sm,
            borderRadius: RADIUS.card,
            borderWidth: 1,
            borderColor: colors.divider,
        },
        currentRow: { borderColor: colors.primary, backgroundColor: colors.tint },
        avatar: {
            width: 48,
            height: 48,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: RADIUS.pill,
            backgroundColor: colors.primary,
        },
        description: { gap: 2 },
        status: { rowGap: 2 },
    })
);
