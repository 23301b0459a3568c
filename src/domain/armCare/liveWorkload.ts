import { formatPitchCount, formatQuantity } from '../format';
import { assessPitchingDay, countPitchesOn, type ArmCareQuery, type PitchingDay } from './pitchingDay';
import { getArmCareRules, type ArmCareRules } from './rules';

const NEAR_LIMIT_PITCH_COUNT = 5;

/** What Play Ball says about the arm during a game. */
export interface LiveWorkload {
    status: 'normal' | 'nearLimit' | 'atLimit';
    mustRest: boolean;
    /** The count has just come near the limit, or is at or over it. */
    needsAlert: boolean;
    total: string;
    advice: string;
    source: string;
}

function describeNextThreshold(
    rules: ArmCareRules,
    { dayPitchCount, consecutiveDays }: PitchingDay,
    remainingCount: number
): string {
    const getRestDays = (extraPitchCount: number) => rules.getRestDays(dayPitchCount + extraPitchCount, consecutiveDays);
    const restDays = getRestDays(0);
    let freePitchCount = 0;
    while (freePitchCount < remainingCount && getRestDays(freePitchCount + 1) === restDays) freePitchCount++;

    if (freePitchCount === remainingCount) return `${remainingCount} more to the limit`;
    if (freePitchCount === 0) return `Next pitch raises rest to ${formatQuantity(getRestDays(1), 'day')}`;
    return `${freePitchCount} more keeps rest at ${formatQuantity(restDays, 'day')}`;
}

function getAdvice(rules: ArmCareRules, day: PitchingDay, remainingCount: number): string {
    if (day.mustRest) return 'Should be resting';
    if (remainingCount < 0) return `${-remainingCount} over the limit`;
    return remainingCount === 0 ? 'Limit reached' : describeNextThreshold(rules, day, remainingCount);
}

function getStatus(remainingCount: number): LiveWorkload['status'] {
    if (remainingCount <= 0) return 'atLimit';
    return remainingCount <= NEAR_LIMIT_PITCH_COUNT ? 'nearLimit' : 'normal';
}

/** Returns null for a pitcher without a level. */
export function getLiveWorkload(query: ArmCareQuery): LiveWorkload | null {
    if (query.pitcher.level === null) return null;
    const rules = getArmCareRules(query.pitcher);
    if (!rules) {
        const total = `${formatPitchCount(countPitchesOn(query.loads, query.date))} today`;
        return { status: 'normal', mustRest: false, needsAlert: false, total, advice: '', source: 'Adult, no limit' };
    }

    const day = assessPitchingDay(rules, query);
    const remainingCount = Math.min(day.remainingToday, day.remainingInGame);
    const isGameLimitNearer = day.remainingInGame < day.remainingToday;
    return {
        status: getStatus(remainingCount),
        mustRest: day.mustRest,
        needsAlert: remainingCount === NEAR_LIMIT_PITCH_COUNT || remainingCount <= 0,
        total: isGameLimitNearer
            ? `${day.gamePitchCount} of ${rules.gameLimit} this game`
            : `${day.dayPitchCount} of ${day.dailyLimit} today`,
        advice: getAdvice(rules, day, remainingCount),
        source: rules.source.shortName,
    };
}
