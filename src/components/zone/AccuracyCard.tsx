import { useState } from 'react';
import type { OutingReview } from '../../domain/outing';
import { hasTargets } from '../../domain/session';
import { listAccuracyFigures, listMissFigures } from '../../domain/statistics/accuracy';
import { computeConsistency } from '../../domain/statistics/consistency';
import { filterByLabel, type LabelFilter } from '../../domain/statistics/totals';
import { AppText, Card, ChoiceGroup, StatStrip } from '../common';
import { TargetResults } from './TargetResults';

interface AccuracyCardProps {
    review: OutingReview;
    filter: LabelFilter;
}

export function AccuracyCard({ review: { pitcher, outing, history }, filter }: AccuracyCardProps) {
    const [includesAllSessions, setIncludesAllSessions] = useState(false);
    const outings = includesAllSessions ? history : [outing];
    const pitches = outings.flatMap((included) => filterByLabel(included, filter));
    const usesTargets = outings.some(({ session }) => hasTargets(session));
    const consistency = computeConsistency(pitches);
    const scopeChoices = [
        { value: false, text: 'This session', testID: 'scope-session' },
        { value: true, text: `All ${history.length} sessions`, testID: 'scope-all' },
    ];

    return (
        <Card title="Accuracy" testID="accuracy-card">
            {history.length > 1 && (
                <ChoiceGroup
                    label="Sessions"
                    choices={scopeChoices}
                    value={includesAllSessions}
                    onChange={setIncludesAllSessions}
                    hidesLabel
                    fillsRow
                />
            )}
            <StatStrip stats={[...listAccuracyFigures(pitches, usesTargets), consistency]} />
            <AppText variant="caption" isMuted>
                <AppText variant="smallLabel">{`${consistency.description}. `}</AppText>
                Consistency runs from 0, as if thrown at random, to 100, every pitch in one cell.
            </AppText>
            <AppText variant="label" role="heading">
                Where the balls missed
            </AppText>
            <StatStrip stats={listMissFigures(pitches, pitcher.throws)} />
            <TargetResults pitches={pitches} hand={pitcher.throws} />
        </Card>
    );
}
