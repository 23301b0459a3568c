import { createRandom } from '../../dev/sample/random';
import { DEFAULT_PITCH_LABELS } from '../../src/domain/pitchTypes';
import { classifySpeedDigits } from '../../src/domain/speed';
import { listAccuracyFigures, listMissFigures } from '../../src/domain/statistics/accuracy';
import { computeConsistency } from '../../src/domain/statistics/consistency';
import { computeTrend, splitIntoBlocks } from '../../src/domain/statistics/progress';
import { buildSpeedTable } from '../../src/domain/statistics/speeds';
import { ZONES } from '../../src/domain/zones';
import { buildOuting, buildPitches, repeatValue } from '../support/builders';

const indexByLabel = (figures) => Object.fromEntries(figures.map(({ label, value }) => [label, value]));
const aimAt = (target, zones) => zones.map((zone) => ({ zone, target }));

test.each([
    ['R', { High: 1, Low: 2, 'Arm side': 3, 'Glove side': 1 }],
    ['L', { High: 1, Low: 2, 'Arm side': 1, 'Glove side': 3 }],
])('the misses of a pitcher who throws %s', (hand, expected) => {
    expect(indexByLabel(listMissFigures(buildPitches([5, 9, 10, 11, 12, 12, 7]), hand))).toEqual(expected);
});

test('neither a chased pitch nor a ball in the zone is a miss', () => {
    const pitches = buildPitches([
        { zone: 9, isStrike: true },
        { zone: 3, isStrike: false },
    ]);
    expect(listMissFigures(pitches, 'R').map(({ value }) => value)).toEqual([0, 0, 0, 0]);
});

test('a near miss shares an edge with the target, and pitches without a target are left out', () => {
    const pitches = buildPitches([...aimAt(3, [3, 1, 4, 10, 11, 2, 9, 12]), 1, 1]);
    expect(indexByLabel(listAccuracyFigures(pitches, true))).toEqual({
        'In zone': '60.0%',
        'On target': '12.5%',
        'Near miss': '50.0%',
    });
});

test('every figure of an empty set is a dash', () => {
    const figures = [...listAccuracyFigures([], true), ...listMissFigures([], 'R'), computeConsistency([])];
    expect(figures.map(({ value }) => value)).toEqual(repeatValue(8, '—'));
});

// Two random cells are 1.7158 apart on average, and a random cell is 1.3929 from zone 3.
test.each([
    ['one cell', [7, 7, 7], 100],
    ['two neighbours: 1 − 1 / 1.7158', [1, 2], 42],
    ['one stray pitch in five: 1 − 0.4 / 1.7158', [3, 3, 3, 3, 10], 77],
    ['opposite edges', [5, 9], 0],
    ['always on target', [...aimAt(3, [3]), ...aimAt(6, [6])], 100],
    ['around a target: 1 − 0.6036 / 1.3929', aimAt(3, [3, 3, 4, 2]), 57],
])('consistency of %s', (_name, items, expected) => {
    expect(computeConsistency(buildPitches(items)).value).toBe(expected);
});

test.each([null, 3, 9])('random throws at target %s score about 0', (target) => {
    const random = createRandom(1);
    const zones = Array.from({ length: 3000 }, () => random.pickItem(ZONES));
    expect(computeConsistency(buildPitches(aimAt(target, zones))).value).toBeLessThanOrEqual(2);
});

test('a trend never adds a Rise to a Slider', () => {
    const history = [
        buildOuting([{ type: 'CB', zone: 9 }], { pitchLabels: { ...DEFAULT_PITCH_LABELS, CB: 'Rise' } }),
        buildOuting([{ type: 'SL', zone: 1 }], { pitchLabels: { ...DEFAULT_PITCH_LABELS, SL: 'Rise' } }),
        buildOuting([{ type: 'SL', zone: 1 }]),
    ];
    expect(computeTrend(history, 'Rise').map(({ strikePercent }) => strikePercent)).toEqual(['—', '100.0%', '0.0%']);
});

test('a session splits into blocks of 15', () => {
    expect(splitIntoBlocks(buildPitches([...repeatValue(10, 1), ...repeatValue(7, 9), 1]))).toMatchObject([
        { label: '#1–15', strikePercent: '66.7%' },
        { label: '#16–18', strikePercent: '33.3%' },
    ]);
});

test('the speed table has only the types that were timed', () => {
    const outing = buildOuting([{ mph: 60 }, { mph: 63 }, { mph: null }, { type: 'CB' }]);
    expect(buildSpeedTable(outing).rows).toEqual([{ type: 'FB', label: 'FB', values: [2, '61.5', 63] }]);
});

test('a session without speeds has no speed table', () => {
    expect(buildSpeedTable(buildOuting([1]))).toBeNull();
});

test.each([
    ['incomplete', ['1', '2', '9', '10', '11']],
    ['complete', ['20', '99', '100', '110']],
    ['invalid', ['0', '12', '19', '111']],
])('speed digits that are %s', (expected, entries) => {
    expect(entries.map(classifySpeedDigits)).toEqual(repeatValue(entries.length, expected));
});
