import type { Outing } from '../../domain/outing';
import { computeGameStatistics } from '../../domain/statistics/game';
import { Card, StatStrip } from '../common';
import { SplitBars } from './SplitBars';

interface GameCardProps {
    outing: Outing;
}

export function GameCard({ outing }: GameCardProps) {
    const statistics = computeGameStatistics(outing);
    if (!statistics) return null;
    return (
        <Card title="Against batters">
            <StatStrip stats={statistics.counts} />
            <StatStrip stats={statistics.rates} />
            <SplitBars title="Strike % by inning" splits={statistics.innings} testID="inning-row" />
        </Card>
    );
}
