import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod/mini';
import { HANDS, LEVELS, SPORTS } from './pitcher';
import { PITCH_LABELS, PITCH_TYPES } from './pitchTypes';
import { MAX_PLAN_STEPS, MAX_STEP_PITCHES } from './plans/plan';
import { PLAN_TARGETS } from './plans/targets';

const MAX_NAME_LENGTH = 30;
const MAX_NOTE_LENGTH = 200;

/** NUL and unpaired surrogates, which SQLite's UTF-8 text cannot hold. */
const UNSTORABLE_CHARACTER = /[\0\p{Cs}]/u;

/** The schema's bound on stored length. The longest emoji has 15 UTF-16 units. */
const MAX_UNITS_PER_GRAPHEME = 15;

/** `maxLength` counts graphemes, so an accented letter, a flag or a joined emoji counts once. */
function createTextSchema(maxLength: number) {
    return z.string().check(
        z.trim(),
        z.normalize('NFC'),
        z.refine(
            (text) => text.length <= maxLength * MAX_UNITS_PER_GRAPHEME && countGraphemes(text) <= maxLength,
            `Use ${maxLength} characters or fewer`
        ),
        z.refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Contains a character that cannot be saved')
    );
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).check(
    z.overwrite((name) => name.replace(/\s+/g, ' ')),
    z.minLength(1, 'Enter a name')
);

/** Optional free text. Blank text becomes null. */
export const noteSchema = z.pipe(
    z.nullable(createTextSchema(MAX_NOTE_LENGTH)),
    z.transform((text) => text || null)
);

export const pitchLabelsSchema = z
    .record(z.enum(PITCH_TYPES), z.enum(PITCH_LABELS))
    .check(z.refine((labels) => new Set(Object.values(labels)).size === PITCH_TYPES.length, 'Two buttons have the same label'));

export const pitcherDetailsSchema = z.object({
    name: nameSchema,
    throws: z.enum(HANDS),
    sport: z.enum(SPORTS),
    level: z.nullable(z.enum(LEVELS)),
    notes: noteSchema,
    pitchLabels: pitchLabelsSchema,
});

const DATE_MESSAGE = 'Not a real date in the form YYYY-MM-DD';
export const dateSchema = z.iso.date(DATE_MESSAGE).check(z.regex(/^(19|2\d)/, DATE_MESSAGE));

export const stepPitchCountSchema = z.int().check(z.gte(1), z.lte(MAX_STEP_PITCHES));

/** Checks the length first, so that an oversized list is refused without reading its items. */
export function createStepsSchema<Step>(stepSchema: z.ZodMiniType<Step, Step>) {
    const listSchema = z
        .custom<Step[]>(Array.isArray)
        .check(z.minLength(1, 'Add at least one step'), z.maxLength(MAX_PLAN_STEPS, `Use ${MAX_PLAN_STEPS} steps or fewer`));
    return z.pipe(listSchema, z.array(stepSchema));
}

const planStepSchema = z.object({ pitch: z.enum(PITCH_LABELS), target: z.enum(PLAN_TARGETS), pitchCount: stepPitchCountSchema });

export const planDetailsSchema = z.object({
    name: nameSchema,
    steps: createStepsSchema(planStepSchema),
});
