import { memo, useEffect, useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { buildSpeedTable } from '../../domain/statistics/speeds';
import { buildTypeTable } from '../../domain/statistics/totals';
import { Card, Columns, Deferred } from '../common';
import { PitchTable, ReviewScreen, SnapshotActions, SnapshotArea, type ReviewProps } from '../review';
import { ComparisonCard } from './ComparisonCard';
import { FindingsCard } from './FindingsCard';
import { GameCard } from './GameCard';
import { SessionActions } from './SessionActions';
import { SummaryHeading } from './SummaryHeading';

export function SummaryScreen() {
    return <ReviewScreen title="Summary" emptyTitle="Nothing to sum up yet" Content={SummaryContent} />;
}

const SummaryContent = memo(function SummaryContent({ review }: ReviewProps) {
    const { outing } = review;
    const snapshotRef = useRef<View>(null);
    const scrollRef = useRef<ScrollView>(null);
    const shownSessionId = useRef(outing.session.id);
    useEffect(() => {
        if (shownSessionId.current !== outing.session.id) scrollRef.current?.scrollTo({ y: 0, animated: false });
        shownSessionId.current = outing.session.id;
    }, [outing.session.id]);

    const speedTable = buildSpeedTable(outing);
    const tables = (
        <>
            <SessionActions review={review} />
            <SnapshotArea viewRef={snapshotRef}>
                <SummaryHeading review={review} />
                <Card>
                    <PitchTable table={buildTypeTable(outing)} testIDPrefix="type-row" />
                </Card>
                <ComparisonCard review={review} />
            </SnapshotArea>
        </>
    );
    const details = (
        <Deferred>
            <SnapshotActions review={review} viewRef={snapshotRef} testIDName="snapshot" />
            <FindingsCard review={review} />
            <GameCard outing={outing} />
            {speedTable && (
                <Card title="Speed">
                    <PitchTable table={speedTable} testIDPrefix="speed-row" />
                </Card>
            )}
        </Deferred>
    );
    return <Columns first={tables} second={details} scrollRef={scrollRef} />;
});
