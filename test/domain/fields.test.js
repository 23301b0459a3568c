import { dateSchema, nameSchema, noteSchema } from '../../src/domain/fields';

const getError = (schema, value) => schema.safeParse(value).error?.issues[0].message;

test('a name loses stray white space', () => {
    expect(nameSchema.parse('  Sam\u00a0 Reed \n')).toBe('Sam Reed');
});

test.each(['', '   ', '\u00a0'])('the blank name %j is refused', (name) => {
    expect(getError(nameSchema, name)).toBe('Enter a name');
});

test.each(['a', '😀', '🇲🇽', '👨‍👩‍👧‍👦', 'e\u0301', '投'])('the name limit counts %s as one character', (character) => {
    expect(getError(nameSchema, character.repeat(30))).toBeUndefined();
    expect(getError(nameSchema, character.repeat(31))).toBe('Use 30 characters or fewer');
});

test.each(['a\0b', 'a\ud83d'])('text that SQLite would corrupt is refused: %j', (name) => {
    expect(getError(nameSchema, name)).toBe('Contains a character that cannot be saved');
});

test('a blank note becomes null', () => {
    expect(noteSchema.parse('  ')).toBeNull();
});

test('a note holds at most 200 characters', () => {
    expect(getError(noteSchema, 'a'.repeat(200))).toBeUndefined();
    expect(getError(noteSchema, 'a'.repeat(201))).toBe('Use 200 characters or fewer');
});

test.each(['2027-02-29', '2027-13-01', '1/2/2027'])('%s is not a date', (date) => {
    expect(getError(dateSchema, date)).toBe('Not a real date in the form YYYY-MM-DD');
});
