import { countWhere, groupBy } from '../collections';
import { formatPercent, formatRatio } from '../format';
import type { Outing } from '../outing';
import { derivePlays, type Outcome, type Play } from '../plays';
import { isPitch } from '../timeline';
import type { Figure, Split } from './figures';
import { computeTotals } from './totals';

export interface GameStatistics {
    counts: Figure[];
    rates: Figure[];
    innings: Split[];
}

function listPitchPlays(plays: Play[]) {
    return plays.flatMap(({ entry, before }) => (isPitch(entry) ? [{ ...entry, before }] : []));
}

/** Returns null for a session that did not track the count. */
export function computeGameStatistics(outing: Outing): GameStatistics | null {
    if (!outing.session.tracksCount) return null;
    const plays = derivePlays(outing);
    const pitches = listPitchPlays(plays);
    const countOutcomes = (outcome: Outcome) => countWhere(plays, (play) => play.outcome === outcome);
    const batterCount = countWhere(plays, (play) => play.outcome !== null);
    const firstPitches = pitches.filter(({ before }) => before.balls === 0 && before.strikes === 0);
    const calledOrSwingingCount = countWhere(pitches, ({ isStrike, call }) => isStrike && (call === null || call === 'swing'));

    return {
        counts: [
            { id: 'summary-batters', label: 'Batters', value: batterCount },
            { id: 'summary-strikeouts', label: 'Strikeouts', value: countOutcomes('strikeout') },
            { id: 'summary-walks', label: 'Walks', value: countOutcomes('walk') },
            { id: 'summary-hit-batters', label: 'Hit batters', value: countOutcomes('hitBatter') },
        ],
        rates: [
            { id: 'summary-first-pitch-pct', label: 'First-pitch strikes', value: computeTotals(firstPitches).strikePercent },
            {
                id: 'summary-called-swinging-pct',
                label: 'Called or swinging',
                value: formatPercent(calledOrSwingingCount, pitches.length),
            },
            { id: 'summary-pitches-per-batter', label: 'Pitches per batter', value: formatRatio(pitches.length, batterCount) },
        ],
        innings: [...groupBy(pitches, ({ before }) => before.inning)]
            .sort(([left], [right]) => left - right)
            .map(([inning, inningPitches]) => ({ label: `Inning ${inning}`, ...computeTotals(inningPitches) })),
    };
}
