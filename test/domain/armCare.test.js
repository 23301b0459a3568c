import { getAvailability } from '../../src/domain/armCare/availability';
import { getLiveWorkload } from '../../src/domain/armCare/liveWorkload';
import { buildPitcher } from '../support/builders';

const MONDAY = '2027-01-11';
const DAYS_AFTER_MONDAY = ['Tue, Jan 12', 'Wed, Jan 13', 'Thu, Jan 14', 'Fri, Jan 15', 'Sat, Jan 16', 'Sun, Jan 17'];

/** `games` holds `[date, pitchCount]` pairs. With `isInGame`, the last of them is under way. */
function buildQuery({ sport = 'baseball', level = '11-12', games, date = MONDAY, isInGame = false }) {
    const loads = games.map(([gameDate, pitchCount], index) => ({ date: gameDate, pitchCount, gameId: `game-${index}` }));
    return { pitcher: buildPitcher({ sport, level }), loads, date, gameId: isInGame ? loads.at(-1).gameId : null };
}

const getChipText = (options) => getAvailability(buildQuery(options))?.text;

describe.each([
    ['7-8', 50, ['1-20', '21-35', '36-50']],
    ['9-10', 75, ['1-20', '21-35', '36-50', '51-65', '66-75']],
    ['11-12', 85, ['1-20', '21-35', '36-50', '51-65', '66-85']],
    ['13-14', 95, ['1-20', '21-35', '36-50', '51-65', '66-95']],
    ['15-16', 95, ['1-30', '31-45', '46-60', '61-75', '76-95']],
    ['17-18', 105, ['1-30', '31-45', '46-60', '61-80', '81-105']],
    ['19-22', 120, ['1-30', '31-45', '46-60', '61-80', '81-105', '106-120']],
])('baseball, ages %s', (level, dailyLimit, ranges) => {
    const boundaries = ranges.flatMap((range, restDays) => range.split('-').map((pitchCount) => [Number(pitchCount), restDays]));

    test.each(boundaries)('%i pitches need %i days of rest', (pitchCount, restDays) => {
        expect(getChipText({ level, games: [[MONDAY, pitchCount]] })).toBe(`Resting · back ${DAYS_AFTER_MONDAY[restDays]}`);
    });

    test(`the daily limit is ${dailyLimit}`, () => {
        expect(getChipText({ level, games: [[MONDAY, dailyLimit - 1]], isInGame: true })).toBe('1 left today');
        expect(getChipText({ level, games: [[MONDAY, dailyLimit]], isInGame: true })).toMatch(/^Resting/);
    });
});

// prettier-ignore
test.each([
    ['the last day of rest', [[MONDAY, 60]], '2027-01-14', 'Resting · back Fri, Jan 15'],
    ['the first day after rest', [[MONDAY, 60]], '2027-01-15', 'Available'],
    ['a second day in a row', [['2027-01-10', 20]], MONDAY, 'Available'],
    ['a third day in a row', [['2027-01-09', 1], ['2027-01-10', 1]], MONDAY, 'Resting · back Tue, Jan 12'],
    ['a doubleheader', [[MONDAY, 20], [MONDAY, 20]], MONDAY, 'Resting · back Thu, Jan 14'],
    ['a short game during a long rest', [['2027-01-10', 70], [MONDAY, 5]], MONDAY, 'Resting · back Fri, Jan 15'],
    ['the end of a month', [['2027-01-30', 60]], '2027-01-31', 'Resting · back Wed, Feb 3'],
    ['a leap day', [['2028-02-27', 40]], '2028-02-28', 'Resting · back Wed, Mar 1'],
    ['the spring clock change', [['2027-03-13', 40]], '2027-03-14', 'Resting · back Tue, Mar 16'],
    ['the autumn clock change', [['2027-11-06', 40]], '2027-11-07', 'Resting · back Tue, Nov 9'],
])('baseball: %s', (_name, games, date, expected) => {
    expect(getChipText({ games, date })).toBe(expected);
});

describe.each([
    ['7-8', 50, 80, 0],
    ['9-10', 50, 80, 0],
    ['11-12', 65, 95, 0],
    ['13-14', 80, 115, 80],
    ['15-16', 100, 140, 100],
    ['17-18', 100, 140, 100],
    ['19-22', 100, 140, 100],
])('softball, ages %s', (level, gameLimit, dailyLimit, thirdDayLimit) => {
    const SATURDAY_GAME = ['2027-01-09', 1];
    const SUNDAY_GAME = ['2027-01-10', 1];
    const getText = (...games) => getChipText({ sport: 'softball', level, games });
    const getStatus = (pitchCount) =>
        getLiveWorkload(buildQuery({ sport: 'softball', level, games: [[MONDAY, pitchCount]], isInGame: true })).status;

    test(`the game limit is ${gameLimit}`, () => {
        expect([gameLimit - 1, gameLimit].map(getStatus)).toEqual(['nearLimit', 'atLimit']);
    });

    test.each([
        ['first', []],
        ['second', [SUNDAY_GAME]],
    ])(`the limit on the %s day is ${dailyLimit}`, (_name, earlierGames) => {
        expect(getText(...earlierGames, [MONDAY, 40], [MONDAY, dailyLimit - 41])).toBe('1 left today');
        expect(getText(...earlierGames, [MONDAY, 40], [MONDAY, dailyLimit - 40])).toMatch(/^Resting/);
    });

    if (thirdDayLimit === 0) {
        test('Saturday and Sunday mean rest until Wednesday', () => {
            expect(getText(SATURDAY_GAME, SUNDAY_GAME)).toBe('Resting · back Wed, Jan 13');
        });
    } else {
        test(`the limit on the third day is ${thirdDayLimit}`, () => {
            expect(getText(SATURDAY_GAME, SUNDAY_GAME, [MONDAY, thirdDayLimit - 1])).toBe('1 left today');
            expect(getText(SATURDAY_GAME, SUNDAY_GAME, [MONDAY, thirdDayLimit])).toBe('Resting · back Thu, Jan 14');
        });

        test('Friday to Sunday mean rest until Wednesday', () => {
            expect(getText(['2027-01-08', 1], SATURDAY_GAME, SUNDAY_GAME)).toBe('Resting · back Wed, Jan 13');
        });

        test('two days in a row need no rest', () => {
            expect(getText(SATURDAY_GAME, SUNDAY_GAME)).toBe('Available');
        });
    }
});

test.each([
    [null, [], undefined],
    [null, [[MONDAY, 10]], 'Set age for rest days'],
    ['adult', [[MONDAY, 150]], '150 pitches today'],
    ['adult', [['2027-01-10', 150]], 'Available'],
])('level %s with games %j reads %s', (level, games, expected) => {
    expect(getChipText({ level, games })).toBe(expected);
});

test.each([
    [61, 'normal', '4 more keeps rest at 3 days'],
    [65, 'normal', 'Next pitch raises rest to 4 days'],
    [79, 'normal', '6 more to the limit'],
    [80, 'nearLimit', '5 more to the limit'],
    [85, 'atLimit', 'Limit reached'],
    [87, 'atLimit', '2 over the limit'],
])('at %i of 85 Play Ball is %s and says "%s"', (pitchCount, status, advice) => {
    const workload = getLiveWorkload(buildQuery({ games: [[MONDAY, pitchCount]], isInGame: true }));
    expect(workload).toMatchObject({ status, advice, total: `${pitchCount} of 85` });
});
