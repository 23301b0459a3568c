import { formatWeekdayDate } from '../calendar';
import { formatPitchCount, joinDetails } from '../format';
import { assessPitchingDay, countPitchesOn, type ArmCareQuery } from './pitchingDay';
import { getArmCareRules } from './rules';

export interface Availability {
    status: 'available' | 'limited' | 'resting' | 'unknown';
    text: string;
}

const AVAILABLE: Availability = { status: 'available', text: 'Available' };

/** Returns null for a pitcher with neither a level nor a game. */
export function getAvailability(query: ArmCareQuery): Availability | null {
    const { pitcher, loads, date, gameId } = query;
    if (pitcher.level === null) return loads.length > 0 ? { status: 'unknown', text: 'Set age for rest days' } : null;

    const rules = getArmCareRules(pitcher);
    if (!rules) {
        const pitchCount = countPitchesOn(loads, date);
        return pitchCount > 0 ? { status: 'available', text: `${formatPitchCount(pitchCount)} today` } : AVAILABLE;
    }

    const day = assessPitchingDay(rules, query);
    const remainingToday = day.dailyLimit - day.dayPitchCount;
    if (day.mustRest || remainingToday <= 0)
        return { status: 'resting', text: `Resting · back ${formatWeekdayDate(day.returnDate)}` };
    if (day.dayPitchCount === 0 && gameId === null) return AVAILABLE;

    const remainingInGame =
        rules.gameLimit === null || gameId === null ? Infinity : Math.max(0, rules.gameLimit - day.gamePitchCount);
    const text = joinDetails(`${remainingToday} left today`, remainingInGame < remainingToday && `${remainingInGame} this game`);
    return { status: 'limited', text };
}
