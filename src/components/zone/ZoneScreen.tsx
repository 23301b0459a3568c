import { memo, useRef, useState } from 'react';
import type { View } from 'react-native';
import { formatPitchCount, joinDetails } from '../../domain/format';
import { getPitchName, PITCH_TYPES, type PitchType } from '../../domain/pitchTypes';
import { describeSession } from '../../domain/session';
import { computeTotals, filterByLabel } from '../../domain/statistics/totals';
import { SCOREBOARD } from '../../styles/theme';
import { AppText, ChoiceGroup, Columns, Deferred, type Choice } from '../common';
import { HeatGrid } from '../grid';
import { NoPitches, ReviewScreen, SessionHeading, SnapshotActions, SnapshotArea, type ReviewProps } from '../review';
import { AccuracyCard } from './AccuracyCard';

export function ZoneScreen() {
    return <ReviewScreen title="Zone" Content={ZoneContent} />;
}

const ZoneContent = memo(function ZoneContent({ review }: ReviewProps) {
    const { pitcher, outing } = review;
    const snapshotRef = useRef<View>(null);
    const [filter, setFilter] = useState<PitchType | 'all'>('all');
    if (outing.pitches.length === 0) return <NoPitches message={joinDetails(pitcher.name, describeSession(outing.session))} />;

    const { pitchLabels } = outing.session;
    const filterChoices: Choice<PitchType | 'all'>[] = [
        { value: 'all', text: 'All', testID: 'filter-all' },
        ...PITCH_TYPES.map((type) => ({ value: type, text: pitchLabels[type], testID: `filter-${type}` })),
    ];
    const labelFilter = filter === 'all' ? filter : pitchLabels[filter];
    const pitches = filterByLabel(outing, labelFilter);
    const filterName = labelFilter === 'all' ? 'All types' : getPitchName(labelFilter);
    const strikeShare = pitches.length > 0 && `${computeTotals(pitches).strikePercent} strikes`;

    const grid = (
        <>
            <ChoiceGroup label="Pitch type" choices={filterChoices} value={filter} onChange={setFilter} hidesLabel fillsRow />
            <SnapshotArea viewRef={snapshotRef}>
                <SessionHeading review={review}>
                    <AppText variant="label" color={SCOREBOARD.amber}>
                        {joinDetails(filterName, formatPitchCount(pitches.length), strikeShare)}
                    </AppText>
                </SessionHeading>
                <HeatGrid pitches={pitches} testIDPrefix="cell" />
            </SnapshotArea>
        </>
    );
    const details = (
        <Deferred>
            <AccuracyCard review={review} filter={labelFilter} />
            <SnapshotActions review={review} viewRef={snapshotRef} testIDName="zone-snapshot" />
        </Deferred>
    );
    return <Columns first={grid} second={details} />;
});
