import { createRandom } from '../../dev/sample/random';
import { computeFindings } from '../../src/domain/statistics/findings';
import { buildPitcher, buildSession } from './builders';

const SESSION_COUNT = 1000;
const PITCH_COUNT = 60;

/** Each simulated session has four earlier ones from the same pitcher, so that every kind of finding can occur. */
function simulateFindings(seed, choosePitch) {
    const random = createRandom(seed);
    const generatePitch = (_, index) => {
        const { type, strikeRate } = choosePitch(random, index);
        const isStrike = random.nextFraction() < strikeRate;
        return { type, isStrike, zone: isStrike ? 1 + random.nextInteger(4) : 5 + random.nextInteger(8) };
    };
    const generateOuting = () => ({ session: buildSession(), pitches: Array.from({ length: PITCH_COUNT }, generatePitch) });

    return Array.from({ length: SESSION_COUNT }, () => {
        const history = Array.from({ length: 5 }, generateOuting);
        return computeFindings({ pitcher: buildPitcher(), outing: history[0], history }).findings;
    });
}

/** The share of sessions with any finding, for a pitcher with no real weakness. */
export function simulateFalseFindingRate({ strikeRate, types, seed }) {
    const sessions = simulateFindings(seed, (random) => ({ type: random.pickItem(types), strikeRate }));
    return sessions.filter((findings) => findings.length > 0).length / SESSION_COUNT;
}

/** The share of sessions that name a change-up thrown 20 times at 25% strikes among 40 pitches at 70%. */
export function simulateDetectionRate({ otherTypes, seed }) {
    const sessions = simulateFindings(seed, (random, index) =>
        index % 3 === 0 ? { type: 'CH', strikeRate: 0.25 } : { type: random.pickItem(otherTypes), strikeRate: 0.7 }
    );
    return (
        sessions.filter((findings) => findings.some(({ headline }) => headline === 'Change-up got fewer strikes')).length /
        SESSION_COUNT
    );
}
