import { useState } from 'react';
import { findTypeByLabel } from '../../domain/pitchTypes';
import { BLOCK_SIZE, computeTrend, listThrownLabels, splitIntoBlocks } from '../../domain/statistics/progress';
import type { LabelFilter } from '../../domain/statistics/totals';
import { PITCH_COLORS, useColors } from '../../styles/theme';
import { AppText, ChoiceGroup } from '../common';
import type { ReviewProps } from '../review';
import { SplitBars } from './SplitBars';
import { TrendChart } from './TrendChart';

export function ProgressCharts({ review: { outing, history } }: ReviewProps) {
    const colors = useColors();
    const [chosenFilter, setChosenFilter] = useState<LabelFilter>('all');
    const filters: LabelFilter[] = ['all', ...listThrownLabels(history)];
    const filter = filters.includes(chosenFilter) ? chosenFilter : 'all';
    const choices = filters.map((value) => ({ value, text: value === 'all' ? 'All' : value, testID: `trend-${value}` }));
    const type = filter === 'all' ? undefined : findTypeByLabel(outing.session.pitchLabels, filter);

    return (
        <>
            <ChoiceGroup label="Strike % by session" choices={choices} value={filter} onChange={setChosenFilter} />
            <TrendChart points={computeTrend(history, filter)} color={type ? PITCH_COLORS[type] : colors.primary} />
            <SplitBars title="Strike % through this session" splits={splitIntoBlocks(outing.pitches)} testID="block-row" />
            <AppText
                variant="caption"
                isMuted
            >{`A block of ${BLOCK_SIZE} pitches can swing 25 points either way by chance alone.`}</AppText>
        </>
    );
}
