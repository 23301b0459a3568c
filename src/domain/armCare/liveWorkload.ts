import { formatPitchCount, formatQuantity } from '../format';
import { assessPitchingDay, type ArmCareQuery, type PitchingDay } from './pitchingDay';
import { getArmCareRules, type ArmCareRules } from './rules';
import { countPitchesOn } from './workload';

const NEAR_LIMIT_PITCH_COUNT = 5;

/** What Play Ball says about the arm during a game. */
export interface LiveWorkload {
    status: 'normal' | 'nearLimit' | 'atLimit';
    mustRest: boolean;
    /** The count has just come near the limit, or is at or over it. */
    needsAlert: boolean;
    /** Example: "61 of 85". */
    total: string;
    /** What `total` covers. */
    scope: 'day' | 'game';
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

export function getLiveWorkload(query: ArmCareQuery): LiveWorkload {
    const rules = getArmCareRules(query.pitcher);
    if (!rules) {
        const total = formatPitchCount(countPitchesOn(query.loads, query.date));
        const source = query.pitcher.level === null ? 'Set age for limits and rest days' : 'Adults have no limit';
        return { status: 'normal', mustRest: false, needsAlert: false, total, scope: 'day', advice: '', source };
    }

    const day = assessPitchingDay(rules, query);
    const remainingCount = Math.min(day.remainingToday, day.remainingInGame);
    const isGameLimitNearer = day.remainingInGame < day.remainingToday;
    return {
        status: getStatus(remainingCount),
        mustRest: day.mustRest,
        needsAlert: remainingCount === NEAR_LIMIT_PITCH_COUNT || remainingCount <= 0,
        total: isGameLimitNearer ? `${day.gamePitchCount} of ${rules.gameLimit}` : `${day.dayPitchCount} of ${day.dailyLimit}`,
        scope: isGameLimitNearer ? 'game' : 'day',
        advice: getAdvice(rules, day, remainingCount),
        source: `${rules.source.shortName} · League rules may differ`,
    };
}
