export const BALLS_PER_WALK = 4;
export const STRIKES_PER_STRIKEOUT = 3;

export interface Count {
    balls: number;
    strikes: number;
}

export interface Situation extends Count {
    inning: number;
}

export const GAME_START: Situation = { inning: 1, balls: 0, strikes: 0 };

export function formatCount({ balls, strikes }: Count): string {
    return `${balls}-${strikes}`;
}
