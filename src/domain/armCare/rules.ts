import { countWhere } from '../collections';
import type { Level, Pitcher } from '../pitcher';

type YouthLevel = Exclude<Level, 'adult'>;

/** `consecutiveDays` counts the days in a row with game pitches, including the day in question. */
export interface ArmCareRules {
    source: { shortName: string; fullName: string };
    /** Null where only one game a day is allowed, so that the daily limit is the game's. */
    gameLimit: number | null;
    getDailyLimit(consecutiveDays: number): number;
    getRestDays(pitchCount: number, consecutiveDays: number): number;
}

/** Pitch Smart. `restThresholds[n]` is the most pitches that need n days of rest. */
const BASEBALL_LIMITS: Record<YouthLevel, { dailyLimit: number; restThresholds: number[] }> = {
    '7-8': { dailyLimit: 50, restThresholds: [20, 35] },
    '9-10': { dailyLimit: 75, restThresholds: [20, 35, 50, 65] },
    '11-12': { dailyLimit: 85, restThresholds: [20, 35, 50, 65] },
    '13-14': { dailyLimit: 95, restThresholds: [20, 35, 50, 65] },
    '15-16': { dailyLimit: 95, restThresholds: [30, 45, 60, 75] },
    '17-18': { dailyLimit: 105, restThresholds: [30, 45, 60, 80] },
    '19-22': { dailyLimit: 120, restThresholds: [30, 45, 60, 80, 105] },
};
const BASEBALL_MAX_CONSECUTIVE_DAYS = 2;

/** STOP Sports Injuries. A null `thirdDayLimit` allows no third day in a row. */
const SOFTBALL_LIMITS: Record<YouthLevel, { gameLimit: number; dailyLimit: number; thirdDayLimit: number | null }> = {
    '7-8': { gameLimit: 50, dailyLimit: 80, thirdDayLimit: null },
    '9-10': { gameLimit: 50, dailyLimit: 80, thirdDayLimit: null },
    '11-12': { gameLimit: 65, dailyLimit: 95, thirdDayLimit: null },
    '13-14': { gameLimit: 80, dailyLimit: 115, thirdDayLimit: 80 },
    '15-16': { gameLimit: 100, dailyLimit: 140, thirdDayLimit: 100 },
    '17-18': { gameLimit: 100, dailyLimit: 140, thirdDayLimit: 100 },
    '19-22': { gameLimit: 100, dailyLimit: 140, thirdDayLimit: 100 },
};
const SOFTBALL_REST_DAYS = 2;

function getBaseballRules(level: YouthLevel): ArmCareRules {
    const { dailyLimit, restThresholds } = BASEBALL_LIMITS[level];
    return {
        source: { shortName: 'Pitch Smart', fullName: 'Pitch Smart, by MLB and USA Baseball' },
        gameLimit: null,
        getDailyLimit: () => dailyLimit,
        getRestDays(pitchCount, consecutiveDays) {
            const restDays = countWhere(restThresholds, (threshold) => pitchCount > threshold);
            return consecutiveDays >= BASEBALL_MAX_CONSECUTIVE_DAYS ? Math.max(restDays, 1) : restDays;
        },
    };
}

function getSoftballRules(level: YouthLevel): ArmCareRules {
    const { gameLimit, dailyLimit, thirdDayLimit } = SOFTBALL_LIMITS[level];
    const maxConsecutiveDays = thirdDayLimit === null ? 2 : 3;
    return {
        source: { shortName: 'STOP Sports Injuries', fullName: 'STOP Sports Injuries, by the AOSSM' },
        gameLimit,
        getDailyLimit: (consecutiveDays) => (consecutiveDays <= 2 ? dailyLimit : (thirdDayLimit ?? 0)),
        getRestDays: (_pitchCount, consecutiveDays) => (consecutiveDays >= maxConsecutiveDays ? SOFTBALL_REST_DAYS : 0),
    };
}

/** Returns null for an adult and for a pitcher without a level. */
export function getArmCareRules({ sport, level }: Pitcher): ArmCareRules | null {
    if (level === null || level === 'adult') return null;
    return sport === 'baseball' ? getBaseballRules(level) : getSoftballRules(level);
}

export function describeRulesSource(pitcher: Pitcher): string {
    const rules = getArmCareRules(pitcher);
    if (rules) return `Limits and rest follow ${rules.source.fullName}. League rules may differ.`;
    return pitcher.level === 'adult' ? 'Adults get daily totals and no limits.' : 'Set an age level to see limits and rest days.';
}
