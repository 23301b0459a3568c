import * as z from 'zod/mini';
import { HANDS, LEVELS, SPORTS } from './pitcher';
import { SESSION_KINDS } from './session';

const MAX_NAME_LENGTH = 30;
const MAX_NOTE_LENGTH = 200;

/** NUL and unpaired surrogates, which SQLite's UTF-8 text cannot hold. */
const UNSTORABLE_CHARACTER = /[\0\p{Cs}]/u;

/** `maxLength` counts code points after composition, so an accented letter or an emoji counts once. */
function createTextSchema(maxLength: number) {
    return z.string().check(
        z.trim(),
        z.normalize('NFC'),
        z.refine((text) => [...text].length <= maxLength, `Use ${maxLength} characters or fewer`),
        z.refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Contains a character that cannot be saved')
    );
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).check(z.minLength(1, 'Enter a name'));

/** Optional free text. Blank text becomes null. */
export const noteSchema = z.pipe(
    z.nullable(createTextSchema(MAX_NOTE_LENGTH)),
    z.transform((text) => text || null)
);

export const pitcherDetailsSchema = z.object({
    name: nameSchema,
    throws: z.enum(HANDS),
    sport: z.enum(SPORTS),
    level: z.nullable(z.enum(LEVELS)),
    notes: noteSchema,
});

export const dateSchema = z.iso.date('Not a real date');

const MAX_TYPED_PITCH_COUNT = 300;

/** A whole number as typed. NFKC turns the full-width digits of East Asian keyboards into ASCII. */
function createPitchCountSchema(minimum: number) {
    const message = `Enter a whole number from ${minimum} to ${MAX_TYPED_PITCH_COUNT}`;
    const isInRange = (text: string) => /^\d+$/.test(text) && Number(text) >= minimum && Number(text) <= MAX_TYPED_PITCH_COUNT;
    return z.string().check(
        z.trim(),
        z.normalize('NFKC'),
        z.refine((text) => text === '' || isInRange(text), message)
    );
}

export const newSessionFormSchema = z.object({
    kind: z.enum(SESSION_KINDS),
    date: dateSchema,
    comment: noteSchema,
    tracksCount: z.boolean(),
});

export const editSessionFormSchema = z.object({
    date: dateSchema,
    comment: noteSchema,
    officialPitchCount: z.pipe(
        createPitchCountSchema(0),
        z.transform((text) => (text === '' ? null : Number(text)))
    ),
});

export const workloadFormSchema = z.object({
    date: dateSchema,
    pitchCount: z.pipe(createPitchCountSchema(1).check(z.minLength(1, 'Enter the number of pitches')), z.transform(Number)),
});
