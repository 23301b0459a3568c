import * as fc from 'fast-check';
import { formatDate, listMonthWeeks, parseIsoDate, toIsoDate } from '../../src/domain/calendar';
import { formatPercent } from '../../src/domain/format';
import { getInitials } from '../../src/domain/pitcher';

test.each([
    [0, 0, '—'],
    [0, 1, '0.0%'],
    [2, 3, '66.7%'],
    [23, 80, '28.8%'],
    [60, 92, '65.2%'],
    [5, 5, '100.0%'],
])('%i of %i is %s', (count, total, expected) => {
    expect(formatPercent(count, total)).toBe(expected);
});

test('percentages match exact integer arithmetic', () => {
    const property = fc.property(fc.nat(2000), fc.integer({ min: 1, max: 2000 }), (count, total) => {
        const tenths = (BigInt(count) * 2000n + BigInt(total)) / (BigInt(total) * 2n);
        expect(formatPercent(count, total)).toBe(`${tenths / 10n}.${tenths % 10n}%`);
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('an evening game west of UTC keeps its local date', () => {
    expect(toIsoDate(new Date('2027-01-12T03:30:00Z'))).toBe('2027-01-11');
});

test.each(['2027-01-01', '2027-03-14', '2027-11-07', '2028-02-29'])('%s survives a round trip through Date', (date) => {
    expect(toIsoDate(parseIsoDate(date))).toBe(date);
});

test('a date is shown as its own day', () => {
    expect(formatDate('2027-01-01')).toBe('Jan 1, 2027');
});

test.each([
    ['Sam', 'S'],
    ['ana de la cruz', 'AC'],
    ['#12 Émile Roy', 'ÉR'],
    ['😀', '😀'],
])('the initials of %s are %s', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
});

test('a month is laid out in weeks from Sunday', () => {
    const weeks = listMonthWeeks('2027-01-31');
    expect(weeks[0]).toEqual([null, null, null, null, null, '2027-01-01', '2027-01-02']);
    expect(weeks[5]).toEqual(['2027-01-31', null, null, null, null, null, null]);
});
