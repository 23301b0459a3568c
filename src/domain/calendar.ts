/** A local calendar day as `YYYY-MM-DD`. Such strings sort chronologically. */
export type IsoDate = string;

/** An instant as `Date.prototype.toISOString` writes it. */
export type IsoDateTime = string;

const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

// Both conversions use local fields: UTC would move an evening game in the Americas to the next day.
export function toIsoDate(date: Date): IsoDate {
    const month = String(date.getMonth() + 1).padStart(2, '0');
    const day = String(date.getDate()).padStart(2, '0');
    return `${date.getFullYear()}-${month}-${day}`;
}

/** Returns local noon, which no daylight saving transition skips. */
export function parseIsoDate(date: IsoDate): Date {
    return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)), 12);
}

/** Example: "Jan 15". */
export function formatMonthDay(date: IsoDate): string {
    const parsed = parseIsoDate(date);
    return `${MONTH_NAMES[parsed.getMonth()]} ${parsed.getDate()}`;
}

/** Example: "Jan 15, 2027". */
export function formatDate(date: IsoDate): string {
    return `${formatMonthDay(date)}, ${date.slice(0, 4)}`;
}
