import { addDays, type IsoDate } from '../calendar';
import { sumBy } from '../collections';
import type { Outing } from '../outing';

const RECENT_DAY_COUNT = 14;

/** Game pitches that count toward a day and toward rest. */
export interface GameLoad {
    date: IsoDate;
    pitchCount: number;
    /** Null for pitches that nobody charted. */
    gameId: string | null;
}

/** A stored load that has no session: uncharted pitches, or what remains of a removed game. */
export interface WorkloadEntry extends GameLoad {
    id: string;
    pitcherId: string;
}

export interface DailyWorkload {
    date: IsoDate;
    gamePitchCount: number;
    bullpenPitchCount: number;
}

/** Returns null for a bullpen and for a game without pitches. */
export function getGameLoad({ session, pitches }: Outing): GameLoad | null {
    const pitchCount = session.officialPitchCount ?? pitches.length;
    return session.kind === 'game' && pitchCount > 0 ? { date: session.date, pitchCount, gameId: session.gameId } : null;
}

export function listGameLoads(outings: readonly Outing[], entries: readonly WorkloadEntry[]): GameLoad[] {
    return [...entries, ...outings.flatMap((outing) => getGameLoad(outing) ?? [])];
}

export function sumLoads(loads: readonly GameLoad[], predicate: (load: GameLoad) => boolean): number {
    return sumBy(loads.filter(predicate), (load) => load.pitchCount);
}

export function countPitchesOn(loads: readonly GameLoad[], date: IsoDate): number {
    return sumLoads(loads, (load) => load.date === date);
}

/** Returns the 14 days that end with `lastDate`, oldest first. */
export function listRecentWorkload(
    outings: readonly Outing[],
    entries: readonly WorkloadEntry[],
    lastDate: IsoDate
): DailyWorkload[] {
    const loads = listGameLoads(outings, entries);
    return Array.from({ length: RECENT_DAY_COUNT }, (_, index) => {
        const date = addDays(lastDate, index + 1 - RECENT_DAY_COUNT);
        const bullpens = outings.filter(({ session }) => session.kind === 'bullpen' && session.date === date);
        return {
            date,
            gamePitchCount: countPitchesOn(loads, date),
            bullpenPitchCount: sumBy(bullpens, ({ pitches }) => pitches.length),
        };
    });
}
