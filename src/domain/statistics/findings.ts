import { formatQuantity } from '../format';
import type { OutingReview } from '../outing';
import type { Pitch } from '../pitch';
import type { Hand } from '../pitcher';
import { getPitchName, PITCH_TYPES, type PitchLabels, type PitchType } from '../pitchTypes';
import { countMisses, type MissCount } from './accuracy';
import { getBinomialPValue, getLowerRatePValue } from './significance';
import { computeTotals } from './totals';

const MIN_SESSION_PITCHES = 20;
const MIN_GROUP_PITCHES = 8;
const MAX_FINDINGS = 3;

// A session gets up to 16 tests. These limits keep the chance that any passes by luck under 10%,
// and spend most of that allowance on a weak pitch, which is what a coach most needs to know.
const WEAK_TYPE_MAX_P_VALUE = 0.02;
const DEFAULT_MAX_P_VALUE = 0.005;

interface Finding {
    headline: string;
    evidence: string;
}

interface PitchGroup {
    name: string;
    pitches: readonly Pitch[];
}

function isClearlyLower(lower: PitchGroup, higher: PitchGroup, maxPValue = DEFAULT_MAX_P_VALUE): boolean {
    if (Math.min(lower.pitches.length, higher.pitches.length) < MIN_GROUP_PITCHES) return false;
    return getLowerRatePValue(computeTotals(lower.pitches), computeTotals(higher.pitches)) <= maxPValue;
}

function findDominantMiss(pitches: readonly Pitch[], hand: Hand): MissCount | undefined {
    const misses = countMisses(pitches, hand);
    return misses.find(
        ({ count, total }) =>
            total >= MIN_GROUP_PITCHES && getBinomialPValue(count, total, 1 / misses.length) <= DEFAULT_MAX_P_VALUE
    );
}

function describeGroup({ name, pitches }: PitchGroup): string {
    return `${name}: ${formatQuantity(computeTotals(pitches).strikeCount, 'strike')} in ${pitches.length}.`;
}

function describeMisses({ count, total, phrase }: MissCount): string {
    return `${count} of ${total} misses were ${phrase}.`;
}

function compareGroups(group: PitchGroup, baseline: PitchGroup, headlines: { higher: string; lower?: string }): Finding[] {
    const evidence = `${describeGroup(group)} ${describeGroup(baseline)}`;
    if (isClearlyLower(baseline, group)) return [{ headline: headlines.higher, evidence }];
    return headlines.lower && isClearlyLower(group, baseline) ? [{ headline: headlines.lower, evidence }] : [];
}

function splitByType(pitches: readonly Pitch[], type: PitchType, labels: PitchLabels): [group: PitchGroup, others: PitchGroup] {
    const otherPitches = pitches.filter((pitch) => pitch.type !== type);
    const otherTypes = PITCH_TYPES.filter((other) => otherPitches.some((pitch) => pitch.type === other));
    return [
        { name: getPitchName(labels[type]), pitches: pitches.filter((pitch) => pitch.type === type) },
        { name: otherTypes.map((other) => labels[other]).join(', '), pitches: otherPitches },
    ];
}

function findWeakTypes({ pitcher, outing: { session, pitches } }: OutingReview): (Finding & { type: PitchType })[] {
    return PITCH_TYPES.flatMap((type) => {
        const [group, others] = splitByType(pitches, type, session.pitchLabels);
        if (!isClearlyLower(group, others, WEAK_TYPE_MAX_P_VALUE)) return [];
        const miss = findDominantMiss(group.pitches, pitcher.throws);
        const sentences = [describeGroup(group), miss && describeMisses(miss), describeGroup(others)];
        return { type, headline: `${group.name} got fewer strikes`, evidence: sentences.filter(Boolean).join(' ') };
    });
}

function findStrongTypes(pitches: readonly Pitch[], labels: PitchLabels): Finding[] {
    return PITCH_TYPES.flatMap((type) => {
        const [group, others] = splitByType(pitches, type, labels);
        return compareGroups(group, others, { higher: `${group.name} got more strikes` });
    });
}

function findMissPattern(pitches: readonly Pitch[], hand: Hand): Finding[] {
    const miss = findDominantMiss(pitches, hand);
    return miss ? [{ headline: `Misses tend to be ${miss.phrase}`, evidence: describeMisses(miss) }] : [];
}

function findChangeSinceEarlierSessions({ outing, history }: OutingReview): Finding[] {
    const { kind } = outing.session;
    const earlierOutings = history.slice(history.indexOf(outing) + 1).filter(({ session }) => session.kind === kind);
    return compareGroups(
        { name: `This ${kind}`, pitches: outing.pitches },
        { name: `Earlier ${kind}s`, pitches: earlierOutings.flatMap(({ pitches }) => pitches) },
        { higher: 'More strikes than before', lower: 'Fewer strikes than before' }
    );
}

function findChangeWithinSession(pitches: readonly Pitch[]): Finding[] {
    const middleIndex = Math.ceil(pitches.length / 2);
    return compareGroups(
        { name: 'Second half', pitches: pitches.slice(middleIndex) },
        { name: 'First half', pitches: pitches.slice(0, middleIndex) },
        { higher: 'More strikes in the second half', lower: 'Fewer strikes in the second half' }
    );
}

/** Returns the findings, most useful first, and what to say instead if there are none. */
export function computeFindings(review: OutingReview): { findings: Finding[]; emptyText: string } {
    const { session, pitches } = review.outing;
    if (pitches.length < MIN_SESSION_PITCHES) {
        return {
            findings: [],
            emptyText: `Too few pitches to tell a pattern from chance. Findings start at ${MIN_SESSION_PITCHES}.`,
        };
    }

    const { throws } = review.pitcher;
    const weakTypes = findWeakTypes(review);
    // A weak type makes every other type look strong and can skew the misses by itself, so both are judged without it.
    const otherPitches = pitches.filter((pitch) => !weakTypes.some(({ type }) => type === pitch.type));
    const findings = [
        ...weakTypes,
        ...(findDominantMiss(otherPitches, throws) ? findMissPattern(pitches, throws) : []),
        ...findChangeSinceEarlierSessions(review),
        ...findStrongTypes(otherPitches, session.pitchLabels),
        ...findChangeWithinSession(pitches),
    ];
    return {
        findings: findings.slice(0, MAX_FINDINGS),
        emptyText: 'Nothing stands out. The differences in this session are small enough to be chance.',
    };
}
