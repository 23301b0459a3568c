import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { computeFindings } from '../../domain/statistics/findings';
import { AppText, Card, Disclosure } from '../common';
import type { ReviewProps } from '../review';
import { ProgressCharts } from './ProgressCharts';

export function FindingsCard({ review }: ReviewProps) {
    const { findings, emptyText } = computeFindings(review);
    return (
        <Card title="What stands out">
            {findings.length === 0 && <AppText isMuted>{emptyText}</AppText>}
            {findings.map(({ headline, evidence }) => (
                <View key={headline} accessible testID="finding">
                    <AppText variant="label">{headline}</AppText>
                    <AppText isMuted>{evidence}</AppText>
                </View>
            ))}
            <Divider />
            <Disclosure title="Progress charts" description="Across sessions and through this one" testID="progress-charts">
                <ProgressCharts review={review} />
            </Disclosure>
        </Card>
    );
}
