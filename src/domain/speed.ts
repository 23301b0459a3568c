export const MIN_MPH = 20;
export const MAX_MPH = 110;

/** A speed that starts with 1 has three digits and any other has two, so entry needs no Enter key. */
export function classifySpeedDigits(digits: string): 'incomplete' | 'complete' | 'invalid' {
    const mph = Number(digits);
    if (mph >= MIN_MPH && mph <= MAX_MPH) return 'complete';
    return mph > 0 && mph * 10 <= MAX_MPH ? 'incomplete' : 'invalid';
}
