import { computeFindings } from '../../src/domain/statistics/findings';
import { getBinomialPValue, getLowerRatePValue } from '../../src/domain/statistics/significance';
import { buildOuting, buildPitcher, repeatValue } from '../support/builders';
import { simulateDetectionRate, simulateFalseFindingRate } from '../support/findingsSimulation';

function getFindings(items, earlierOutings = []) {
    const outing = buildOuting(items);
    return computeFindings({ pitcher: buildPitcher({ throws: 'L' }), outing, history: [outing, ...earlierOutings] });
}

// Expected values are sums of exact binomial coefficients.
test('the Fisher test of 4 in 17 against 30 in 43', () => {
    expect(getLowerRatePValue({ strikeCount: 4, pitchCount: 17 }, { strikeCount: 30, pitchCount: 43 })).toBeCloseTo(
        0.00140655349,
        10
    );
});

test('the binomial test of 9 in 13 at one in four', () => {
    expect(getBinomialPValue(9, 13, 0.25)).toBeCloseTo(0.00098912418, 10);
});

test('a weak pitch is named with its evidence', () => {
    const changeUps = [...repeatValue(4, 1), ...repeatValue(9, 9), 5, 6, 7, 11].map((zone) => ({ type: 'CH', zone }));
    expect(getFindings([...changeUps, ...repeatValue(30, 1), ...repeatValue(13, 5)]).findings[0]).toMatchObject({
        headline: 'Change-up got fewer strikes',
        evidence: 'Change-up: 4 strikes in 17. 9 of 13 misses were low. FB: 30 strikes in 43.',
    });
});

test('a left-hander’s misses to the right are to the arm side', () => {
    expect(getFindings(repeatValue(10, [1, 7]).flat()).findings).toEqual([
        { headline: 'Misses tend to be to the arm side', evidence: '10 of 10 misses were to the arm side.' },
    ]);
});

test('progress is measured against earlier sessions of the same kind', () => {
    const earlierOutings = [buildOuting(repeatValue(50, 1), { kind: 'game' }), buildOuting(repeatValue(15, [1, 9]).flat())];
    expect(getFindings(repeatValue(20, 1), earlierOutings).findings).toEqual([
        { headline: 'More strikes than before', evidence: 'This bullpen: 20 strikes in 20. Earlier bullpens: 15 strikes in 30.' },
    ]);
});

test('under 20 pitches it says that there are too few', () => {
    expect(getFindings(repeatValue(19, 9))).toEqual({ findings: [], emptyText: expect.stringContaining('Too few pitches') });
});

test.each([
    [0.5, ['FB', 'CB', 'SL', 'CH']],
    [0.62, ['FB', 'FB', 'FB', 'CB', 'SL', 'CH']],
    [0.7, ['FB', 'FB', 'CH']],
])('at most 10%% of sessions show a finding when every pitch has strike rate %f', (strikeRate, types) => {
    expect(simulateFalseFindingRate({ strikeRate, types, seed: 1 })).toBeLessThanOrEqual(0.1);
});

test.each([[['FB']], [['FB', 'CB', 'SL']]])('at least 75%% of sessions name a weak change-up among %j', (otherTypes) => {
    expect(simulateDetectionRate({ otherTypes, seed: 1 })).toBeGreaterThanOrEqual(0.75);
});
