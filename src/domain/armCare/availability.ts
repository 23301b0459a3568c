import { formatWeekdayDate } from '../calendar';
import { formatPitchCount, joinDetails } from '../format';
import { assessPitchingDay, type ArmCareQuery } from './pitchingDay';
import { getArmCareRules } from './rules';
import { countPitchesOn } from './workload';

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
    const { remainingToday, remainingInGame } = day;
    if (day.mustRest || remainingToday <= 0)
        return { status: 'resting', text: `Resting · back ${formatWeekdayDate(day.returnDate)}` };
    if (day.dayPitchCount === 0 && gameId === null) return AVAILABLE;

    const text = joinDetails(
        `${remainingToday} left today`,
        remainingInGame < remainingToday && `${Math.max(0, remainingInGame)} this game`
    );
    return { status: 'limited', text };
}
