import { addDays, getLaterDate, type IsoDate } from '../calendar';
import type { Pitcher } from '../pitcher';
import type { ArmCareRules } from './rules';
import { countPitchesOn, sumLoads, type GameLoad } from './workload';

export interface ArmCareQuery {
    pitcher: Pitcher;
    loads: readonly GameLoad[];
    date: IsoDate;
    /** The game under way on `date`, if the pitcher has taken part in it. */
    gameId: string | null;
}

/** The rules applied to one pitcher on one date. */
export interface PitchingDay {
    dayPitchCount: number;
    gamePitchCount: number;
    dailyLimit: number;
    /** Negative once over the limit. */
    remainingToday: number;
    /** Infinity outside a game, and where the rules have no game limit. */
    remainingInGame: number;
    consecutiveDays: number;
    /** Earlier days still require rest, or the day's only allowed game is over. */
    mustRest: boolean;
    /** The first later date on which the pitcher may pitch. */
    returnDate: IsoDate;
}

/** Counts `date` itself and the unbroken run of pitching days before it. */
function countConsecutiveDays(loads: readonly GameLoad[], date: IsoDate): number {
    let dayCount = 1;
    while (countPitchesOn(loads, addDays(date, -dayCount)) > 0) dayCount++;
    return dayCount;
}

/** No rule looks back further: the longest rest is five days and the longest run is three. */
const LOOKBACK_DAYS = 8;

export function assessPitchingDay(rules: ArmCareRules, { loads: allLoads, date, gameId }: ArmCareQuery): PitchingDay {
    const firstDate = addDays(date, -LOOKBACK_DAYS);
    const loads = allLoads.filter((load) => load.date >= firstDate && load.date <= date);
    const getRestedDate = (load: GameLoad) =>
        addDays(load.date, rules.getRestDays(countPitchesOn(loads, load.date), countConsecutiveDays(loads, load.date)) + 1);
    // During a game, uncharted pitches of that date may be its own missed inning, so they do not make it a second game.
    const isOtherGame = (load: GameLoad) => gameId === null || (load.gameId !== null && load.gameId !== gameId);

    const owesRest = loads.some((load) => load.date < date && getRestedDate(load) > date);
    const hasUsedOnlyGame = rules.gameLimit === null && loads.some((load) => load.date === date && isOtherGame(load));
    const consecutiveDays = countConsecutiveDays(loads, date);
    const dayPitchCount = countPitchesOn(loads, date);
    const gamePitchCount = gameId === null ? 0 : sumLoads(loads, (load) => load.gameId === gameId);
    const dailyLimit = rules.getDailyLimit(consecutiveDays);
    return {
        dayPitchCount,
        gamePitchCount,
        dailyLimit,
        remainingToday: dailyLimit - dayPitchCount,
        remainingInGame: gameId === null || rules.gameLimit === null ? Infinity : rules.gameLimit - gamePitchCount,
        consecutiveDays,
        mustRest: owesRest || hasUsedOnlyGame,
        returnDate: loads.map(getRestedDate).reduce(getLaterDate, addDays(date, 1)),
    };
}
