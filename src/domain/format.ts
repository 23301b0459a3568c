/** Shown for a figure of an empty set. */
export const EMPTY_VALUE = '—';

/** Formats a quotient of integers with one decimal. Scaling before dividing keeps halves exact, so they round up. */
export function formatRatio(numerator: number, denominator: number): string {
    return denominator === 0 ? EMPTY_VALUE : (Math.round((numerator * 10) / denominator) / 10).toFixed(1);
}

export function formatPercent(count: number, total: number): string {
    return total === 0 ? EMPTY_VALUE : `${formatRatio(count * 100, total)}%`;
}

export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
    return `${count} ${count === 1 ? singular : plural}`;
}

export function formatPitchCount(count: number): string {
    return formatQuantity(count, 'pitch', 'pitches');
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
    return parts.filter(Boolean).join(' · ');
}
