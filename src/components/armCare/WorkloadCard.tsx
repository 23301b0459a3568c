import { router } from 'expo-router';
import { describeRulesSource } from '../../domain/armCare/rules';
import type { Pitcher } from '../../domain/pitcher';
import { ActionRow, AppText, Card } from '../common';
import { WorkloadBars } from './WorkloadBars';

interface WorkloadCardProps {
    pitcher: Pitcher;
}

export function WorkloadCard({ pitcher }: WorkloadCardProps) {
    return (
        <Card title="Last 14 days">
            <WorkloadBars pitcherId={pitcher.id} />
            <AppText variant="caption" isMuted>
                {describeRulesSource(pitcher)}
            </AppText>
            <ActionRow
                icon="playlist-plus"
                title="Uncharted pitches"
                description="Another team’s game, or a missed inning"
                onPress={() => router.push(`/pitcher/${pitcher.id}/workload`)}
                testID="open-workload"
            />
        </Card>
    );
}
