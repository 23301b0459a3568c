import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { IsoDateTime } from './calendar';
import { joinDetails } from './format';
import type { PitchLabels } from './pitchTypes';

export const MAX_PITCHERS = 5;
export const PITCHER_LIMIT_MESSAGE = `Limit of ${MAX_PITCHERS} pitchers reached`;

export const HANDS = ['L', 'R'] as const;
export type Hand = (typeof HANDS)[number];
export const HAND_NAMES: Record<Hand, string> = { L: 'Left', R: 'Right' };

export const SPORTS = ['baseball', 'softball'] as const;
export type Sport = (typeof SPORTS)[number];
export const SPORT_NAMES: Record<Sport, string> = { baseball: 'Baseball', softball: 'Softball' };

export const LEVELS = ['7-8', '9-10', '11-12', '13-14', '15-16', '17-18', '19-22', 'adult'] as const;
export type Level = (typeof LEVELS)[number];

export interface PitcherDetails {
    name: string;
    throws: Hand;
    sport: Sport;
    level: Level | null;
    notes: string | null;
    pitchLabels: PitchLabels;
}

export interface Pitcher extends PitcherDetails {
    id: string;
    createdAt: IsoDateTime;
}

export function formatLevel(level: Level): string {
    return level === 'adult' ? 'Adult' : level.replace('-', '–');
}

export function describePitcher({ throws, sport, level }: Pitcher): string {
    return joinDetails(`Throws ${throws}`, SPORT_NAMES[sport], level && formatLevel(level));
}

/** Returns the first letters of the first and last words, or the first character of a name without letters. */
export function getInitials(name: string): string {
    const letters = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
    const [first = [...splitGraphemes(name)][0], ...rest] = letters;
    return [first, rest.at(-1)].join('').toUpperCase();
}
