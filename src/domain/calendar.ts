/** A local calendar day as `YYYY-MM-DD`. Such strings sort chronologically. */
export type IsoDate = string;

/** An instant as `Date.prototype.toISOString` writes it. */
export type IsoDateTime = string;

const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

export const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MAX_WEEKS_PER_MONTH = 6;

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

export function getDayOfMonth(date: IsoDate): number {
    return parseIsoDate(date).getDate();
}

export function getLaterDate(left: IsoDate, right: IsoDate): IsoDate {
    return left > right ? left : right;
}

/** Counts calendar days, whatever their length in hours. */
export function addDays(date: IsoDate, dayCount: number): IsoDate {
    const result = parseIsoDate(date);
    result.setDate(result.getDate() + dayCount);
    return toIsoDate(result);
}

/** Returns the first day of the month that is `monthCount` months from `date`. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
    const result = parseIsoDate(date);
    result.setMonth(result.getMonth() + monthCount, 1);
    return toIsoDate(result);
}

/** Returns the month of `date` as six weeks from Sunday, with null for the days of other months. */
export function listMonthWeeks(date: IsoDate): (IsoDate | null)[][] {
    const firstDate = addMonths(date, 0);
    const firstSunday = addDays(firstDate, -parseIsoDate(firstDate).getDay());
    return Array.from({ length: MAX_WEEKS_PER_MONTH }, (_, weekIndex) =>
        WEEKDAY_NAMES.map((_name, dayIndex) => {
            const day = addDays(firstSunday, weekIndex * WEEKDAY_NAMES.length + dayIndex);
            return addMonths(day, 0) === firstDate ? day : null;
        })
    );
}

/** Example: "Jan 2027". */
export function formatMonth(date: IsoDate): string {
    return `${MONTH_NAMES[parseIsoDate(date).getMonth()]} ${date.slice(0, 4)}`;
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

/** Example: "Fri, Jan 15". */
export function formatWeekdayDate(date: IsoDate): string {
    return `${WEEKDAY_NAMES[parseIsoDate(date).getDay()]}, ${formatMonthDay(date)}`;
}
