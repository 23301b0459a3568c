import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../domain/format';
import { describePitch, RULING_NAMES, type Pitch } from '../../domain/pitch';
import { OUTCOME_NAMES, type Play } from '../../domain/plays';
import type { Session } from '../../domain/session';
import { describeEvent, type SessionEvent } from '../../domain/sessionEvent';
import { formatCount } from '../../domain/situation';
import { ZONE_CELLS } from '../../domain/zones';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useSinglePress } from '../../hooks/useSinglePress';
import { deleteEvent } from '../../state/charting/correctionThunks';
import { useAppDispatch } from '../../state/hooks';
import { createThemedStyles, SIZE, SPACE, useColors } from '../../styles/theme';
import { AppIcon, AppText, Fill, IconButton, Touchable } from '../common';
import { MiniGrid } from '../grid';

interface PitchLogRowProps {
    session: Session;
    pitch: Pitch;
    play: Play;
    onEdit: (pitch: Pitch) => void;
}

export const PitchLogRow = memo(function PitchLogRow({ session, pitch, play: { before, outcome }, onEdit }: PitchLogRowProps) {
    const styles = useStyles();
    const colors = useColors();
    const situation =
        session.tracksCount &&
        joinDetails(
            `Inning ${before.inning}`,
            `at ${formatCount(before)}`,
            pitch.call && RULING_NAMES[pitch.call],
            outcome && OUTCOME_NAMES[outcome]
        );
    const details = joinDetails(
        situation,
        pitch.target !== null && `Target ${ZONE_CELLS[pitch.target].name}`,
        pitch.mph !== null && `${pitch.mph} mph`
    );
    const content = (
        <>
            <MiniGrid zone={pitch.zone} color={pitch.isStrike ? colors.successText : colors.dangerText} />
            <Fill>
                <AppText variant="label">{describePitch(pitch, session.pitchLabels)}</AppText>
                {details !== '' && (
                    <AppText variant="caption" isMuted>
                        {details}
                    </AppText>
                )}
            </Fill>
        </>
    );

    if (session.status === 'complete') {
        return (
            <View accessible style={styles.row} testID="log-pitch">
                {content}
            </View>
        );
    }
    return (
        <Touchable onPress={() => onEdit(pitch)} style={styles.row} testID="log-pitch">
            {content}
            <AppIcon name="pencil-outline" color={colors.primary} size={20} />
        </Touchable>
    );
});

interface EventLogRowProps {
    session: Session;
    event: SessionEvent;
}

export function EventLogRow({ session, event }: EventLogRowProps) {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const requestConfirmation = useConfirmation();
    const description = describeEvent(event);
    const handleDelete = useSinglePress(async () => {
        const request = {
            title: `Delete “${description}”?`,
            message: 'The pitches around it stay.',
            confirmText: 'Delete',
            isDestructive: true,
        };
        if (await requestConfirmation(request)) await dispatch(deleteEvent(event.id));
    });

    return (
        <View style={[styles.row, styles.eventRow]} testID="log-event">
            <Fill>
                <AppText>{description}</AppText>
            </Fill>
            {session.status === 'active' && (
                <IconButton icon="delete-outline" label={`Delete ${description}`} onPress={handleDelete} testID="delete-event" />
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        row: {
            minHeight: SIZE.touchTarget,
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACE.md,
            paddingVertical: 10,
            borderTopWidth: 1,
            borderColor: colors.divider,
        },
        eventRow: { paddingVertical: 0, paddingLeft: SPACE.md, backgroundColor: colors.tint },
    })
);
