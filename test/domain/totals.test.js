import { computeHeatMap } from '../../src/domain/statistics/heatMap';
import { buildTypeTable, computeTotals } from '../../src/domain/statistics/totals';
import { buildOuting, buildPitches, repeatValue } from '../support/builders';

test('totals follow the result, not the zone', () => {
    const pitches = buildPitches([1, 9, { zone: 9, isStrike: true }]);
    expect(computeTotals(pitches)).toMatchObject({ pitchCount: 3, strikeCount: 2, ballCount: 1, strikePercent: '66.7%' });
});

test('the type table has count, strikes, strike % and share', () => {
    expect(buildTypeTable(buildOuting([1, 2, 9, { zone: 10, type: 'CH' }])).rows).toMatchObject([
        { type: 'FB', values: [3, 2, '66.7%', '75.0%'] },
        { type: 'CB', values: [0, 0, '—', '0.0%'] },
        { type: 'SL', values: [0, 0, '—', '0.0%'] },
        { type: 'CH', values: [1, 0, '0.0%', '25.0%'] },
    ]);
});

test('heat scales with the share of pitches', () => {
    const { getCell } = computeHeatMap(buildPitches([...repeatValue(10, 1), ...repeatValue(5, 2), 3]));
    expect([1, 2, 3, 4].map(getCell)).toMatchObject([
        { count: 10, percent: '62.5%', level: 5 },
        { count: 5, percent: '31.3%', level: 3 },
        { count: 1, percent: '6.3%', level: 1 },
        { count: 0, percent: '0.0%', level: 0 },
    ]);
});

test('an empty heat map has no percentages', () => {
    expect(computeHeatMap([]).getCell(1)).toEqual({ zone: 1, count: 0, percent: '—', level: 0 });
});
