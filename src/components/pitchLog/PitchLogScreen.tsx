import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { joinDetails } from '../../domain/format';
import type { Pitch } from '../../domain/pitch';
import { derivePlays } from '../../domain/plays';
import { describeSession } from '../../domain/session';
import { isPitch } from '../../domain/timeline';
import { navigateBack } from '../../navigation';
import { useAppSelector } from '../../state/hooks';
import { selectPitcher } from '../../state/pitchers/pitcherSelectors';
import { selectOuting } from '../../state/sessions/sessionSelectors';
import { SIZE, SPACE } from '../../styles/theme';
import { AppText, EmptyState, NotFoundScreen, Screen } from '../common';
import { EditPitchDialog } from './EditPitchDialog';
import { EventLogRow, PitchLogRow } from './LogRows';

export function PitchLogScreen() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const outing = useAppSelector((state) => selectOuting(state, id));
    const pitcher = useAppSelector((state) => selectPitcher(state, outing?.session.pitcherId));
    const plays = useMemo(() => (outing ? derivePlays(outing).reverse() : []), [outing]);
    const [editedPitch, setEditedPitch] = useState<Pitch | null>(null);
    if (!outing || !pitcher) return <NotFoundScreen />;

    const { session } = outing;
    const header = (
        <>
            <AppText variant="heading">{pitcher.name}</AppText>
            <AppText variant="caption" isMuted>
                {joinDetails(describeSession(session), session.status === 'active' ? 'Tap a pitch to correct it' : 'Read-only')}
            </AppText>
        </>
    );

    return (
        <Screen title="Pitch log" isPushed>
            {plays.length === 0 ? (
                <EmptyState
                    icon="format-list-numbered"
                    title="No pitches recorded yet"
                    message="Each pitch is listed here, newest first."
                    action={{ text: 'Back', onPress: navigateBack }}
                />
            ) : (
                <FlatList
                    data={plays}
                    keyExtractor={({ entry }) => entry.id}
                    renderItem={({ item: play }) =>
                        isPitch(play.entry) ? (
                            <PitchLogRow session={session} pitch={play.entry} play={play} onEdit={setEditedPitch} />
                        ) : (
                            <EventLogRow session={session} event={play.entry} />
                        )
                    }
                    ListHeaderComponent={header}
                    ListHeaderComponentStyle={styles.header}
                    contentContainerStyle={styles.list}
                    initialNumToRender={12}
                    windowSize={5}
                    tabIndex={0}
                />
            )}
            {editedPitch && <EditPitchDialog session={session} pitch={editedPitch} onClose={() => setEditedPitch(null)} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    list: { width: '100%', maxWidth: SIZE.maxColumnWidth, alignSelf: 'center', padding: SPACE.lg },
    header: { marginBottom: SPACE.md },
});
