import type { Outing } from '../../src/domain/outing';
import type { Call, Pitch } from '../../src/domain/pitch';
import type { PitchType } from '../../src/domain/pitchTypes';
import { derivePlays } from '../../src/domain/plays';
import type { Session } from '../../src/domain/session';
import type { SessionEvent } from '../../src/domain/sessionEvent';
import { isPitch } from '../../src/domain/timeline';
import { isInStrikeZone, type Zone } from '../../src/domain/zones';
import type { Random } from './random';

const BATTERS_PER_INNING = 4;

const TARGETS: Record<PitchType, Zone> = { FB: 4, CB: 9, SL: 4, CH: 3 };
const SLOWEST_MPH: Record<PitchType, number> = { FB: 54, CB: 43, SL: 48, CH: 45 };

// Repeated items are picked more often.
const TYPE_MIX: PitchType[] = ['FB', 'FB', 'FB', 'FB', 'FB', 'CB', 'CB', 'SL', 'CH', 'CH', 'CH'];
const USUAL_ZONES: Zone[] = [1, 1, 1, 2, 2, 3, 3, 3, 3, 3, 4, 4, 4, 5, 6, 7, 8, 9, 11, 12];
const CHANGE_UP_ZONES: Zone[] = [3, 8, 9, 9, 9, 9, 10, 10, 10];
const STRIKE_ZONE_CALLS: (Call | null)[] = [null, null, 'swing', 'foul', 'inPlay', 'inPlay'];
const BALL_ZONE_CALLS: (Call | null)[] = [null, null, null, null, null, null, null, 'swing'];

function generatePitch(random: Random, session: Session, seq: number): Pitch {
    const type = random.pickItem(TYPE_MIX);
    const target = session.usesTargets ? TARGETS[type] : null;
    const freeZone = random.pickItem(type === 'CH' ? CHANGE_UP_ZONES : USUAL_ZONES);
    const zone = random.pickItem([target ?? freeZone, freeZone]);
    const mph = session.recordsSpeed ? SLOWEST_MPH[type] + random.nextInteger(5) : null;
    const calls = isInStrikeZone(zone) ? STRIKE_ZONE_CALLS : BALL_ZONE_CALLS;
    const call = session.tracksCount ? random.pickItem(calls) : null;
    const isStrike = call !== null || isInStrikeZone(zone);
    return {
        id: random.nextId(),
        sessionId: session.id,
        seq,
        type,
        zone,
        isStrike,
        call,
        target,
        mph,
        recordedAt: session.startedAt,
    };
}

function generateInningEnds(random: Random, outing: Outing): SessionEvent[] {
    return derivePlays(outing)
        .flatMap(({ entry, outcome }) => (outcome && isPitch(entry) ? [entry] : []))
        .filter((_pitch, batterIndex) => (batterIndex + 1) % BATTERS_PER_INNING === 0)
        .map(({ sessionId, seq, recordedAt }) => ({
            id: random.nextId(),
            sessionId,
            afterSeq: seq,
            details: { kind: 'endInning' },
            recordedAt,
        }));
}

export function generateOuting(random: Random, session: Session, pitchCount: number): Outing {
    const pitches = Array.from({ length: pitchCount }, (_, index) => generatePitch(random, session, index + 1));
    const outing = { session, pitches, events: [] };
    return session.tracksCount ? { ...outing, events: generateInningEnds(random, outing) } : outing;
}
