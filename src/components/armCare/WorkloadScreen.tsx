import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { formatDate } from '../../domain/calendar';
import { formatPitchCount, joinDetails } from '../../domain/format';
import { useAppSelector } from '../../state/hooks';
import { selectPitcher } from '../../state/pitchers/pitcherSelectors';
import { selectWorkloadEntries } from '../../state/workload/workloadSelectors';
import { ActionButton, ActionRow, AppText, Card, EmptyState, Footer, NotFoundScreen, Screen, ScrollColumn } from '../common';

const EXPLANATION = 'Game pitches added here count toward the day and toward rest, never toward a percentage.';

export function WorkloadScreen() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const pitcher = useAppSelector((state) => selectPitcher(state, id));
    const entries = useAppSelector((state) => selectWorkloadEntries(state, id));
    if (!pitcher) return <NotFoundScreen />;

    const addAction = { text: 'Add pitches', onPress: () => router.push(`/pitcher/${id}/workload/new`), testID: 'add-workload' };
    return (
        <Screen title="Uncharted pitches" isPushed>
            {entries.length === 0 ? (
                <EmptyState icon="playlist-plus" title={`None for ${pitcher.name}`} message={EXPLANATION} action={addAction} />
            ) : (
                <>
                    <ScrollColumn>
                        <Card title={pitcher.name}>
                            <AppText isMuted>{EXPLANATION}</AppText>
                            <View>
                                {entries.map((entry) => (
                                    <ActionRow
                                        key={entry.id}
                                        icon={entry.gameId ? 'archive-outline' : 'pencil-outline'}
                                        title={joinDetails(formatDate(entry.date), formatPitchCount(entry.pitchCount))}
                                        description={entry.gameId ? 'Kept from a removed game' : 'Added by you'}
                                        onPress={() => router.push(`/pitcher/${id}/workload/${entry.id}`)}
                                        testID="workload-row"
                                    />
                                ))}
                            </View>
                        </Card>
                    </ScrollColumn>
                    <Footer>
                        <ActionButton {...addAction} />
                    </Footer>
                </>
            )}
        </Screen>
    );
}
