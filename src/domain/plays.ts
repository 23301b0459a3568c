import type { Outing } from './outing';
import type { Pitch } from './pitch';
import { BALLS_PER_WALK, STRIKES_PER_STRIKEOUT, type Count, type Situation } from './situation';
import { buildTimeline, isPitch, type TimelineEntry } from './timeline';

/** How a plate appearance ended. */
export type Outcome = 'strikeout' | 'walk' | 'hitBatter' | 'inPlay' | 'other';

/** The outcomes that the count brings about, which the pitch's own call does not name. */
export const OUTCOME_NAMES: Partial<Record<Outcome, string>> = { strikeout: 'Strikeout', walk: 'Walk' };

/** A timeline entry with its effect on the game. Plays are derived, never stored. */
export interface Play {
    entry: TimelineEntry;
    before: Situation;
    after: Situation;
    outcome: Outcome | null;
}

function getPitchOutcome({ balls, strikes }: Count, { call, isStrike }: Pitch): Outcome | null {
    if (call === 'inPlay' || call === 'hitBatter') return call;
    if (!isStrike) return balls + 1 === BALLS_PER_WALK ? 'walk' : null;
    // A foul ball is never the third strike.
    return strikes + 1 === STRIKES_PER_STRIKEOUT && call !== 'foul' ? 'strikeout' : null;
}

function getOutcome(count: Count, entry: TimelineEntry): Outcome | null {
    if (isPitch(entry)) return getPitchOutcome(count, entry);
    if (entry.details.kind === 'intentionalWalk') return 'walk';
    return entry.details.kind === 'nextBatter' ? 'other' : null;
}

function advanceSituation(situation: Situation, entry: TimelineEntry, outcome: Outcome | null): Situation {
    const { inning, balls, strikes } = situation;
    if (outcome) return { inning, balls: 0, strikes: 0 };
    if (isPitch(entry)) {
        if (!entry.isStrike) return { inning, balls: balls + 1, strikes };
        return { inning, balls, strikes: Math.min(strikes + 1, STRIKES_PER_STRIKEOUT - 1) };
    }
    const { details } = entry;
    if (details.kind === 'endInning') return { inning: inning + 1, balls: 0, strikes: 0 };
    if (details.kind === 'setSituation') return { ...situation, ...details.count, inning: details.inning ?? inning };
    return situation;
}

export function derivePlays(outing: Outing): Play[] {
    let situation = outing.session.startSituation;
    return buildTimeline(outing).map((entry) => {
        const before = situation;
        const outcome = getOutcome(before, entry);
        situation = advanceSituation(before, entry, outcome);
        return { entry, before, after: situation, outcome };
    });
}
