import * as z from 'zod/mini';
import { TABS } from '../appState';
import {
    createStepsSchema,
    dateSchema,
    nameSchema,
    noteSchema,
    pitcherDetailsSchema,
    pitchLabelsSchema,
    planDetailsSchema,
    stepPitchCountSchema,
} from '../fields';
import { CALLS } from '../pitch';
import { PITCH_TYPES } from '../pitchTypes';
import { SESSION_KINDS } from '../session';
import { APPEARANCES, PAPER_SIZES } from '../settings';
import { BALLS_PER_WALK, STRIKES_PER_STRIKEOUT } from '../situation';
import { MAX_MPH, MIN_MPH } from '../speed';
import { ZONES } from '../zones';

const createIntegerSchema = (minimum: number, maximum = 1_000_000) => z.int().check(z.gte(minimum), z.lte(maximum));

const id = z.guid();
/** Accepts the spellings that JSON tools rewrite a timestamp to, and converts them to the one that sorts as text. */
const timestamp = z.pipe(
    z.string().check(
        z.overwrite((text) => text.replace(' ', 'T')),
        z.iso.datetime({ offset: true })
    ),
    z.transform((text) => new Date(text).toISOString())
);
const zone = z.literal(ZONES);
const type = z.enum(PITCH_TYPES);
const inning = createIntegerSchema(1);
const count = z.object({
    balls: createIntegerSchema(0, BALLS_PER_WALK - 1),
    strikes: createIntegerSchema(0, STRIKES_PER_STRIKEOUT - 1),
});

export const versionSchema = z.object({ formatVersion: z.int().check(z.gte(1)) });

const rows = z.custom<unknown[]>(Array.isArray);

export const documentSchema = z.object({
    createdAt: timestamp,
    pitchers: rows,
    sessions: rows,
    pitches: rows,
    events: rows,
    workload: rows,
    plans: rows,
    settings: z.object({
        appearance: z.enum(APPEARANCES),
        paperSize: z.enum(PAPER_SIZES),
        isSoundOn: z.boolean(),
        isHapticsOn: z.boolean(),
        isSpeechOn: z.boolean(),
        tracksCount: z.boolean(),
        usesTargets: z.boolean(),
        recordsSpeed: z.boolean(),
    }),
    appState: z.object({
        currentPitcherId: z.nullable(id),
        activeSessionId: z.nullable(id),
        lastTab: z.enum(TABS),
        selectedType: type,
    }),
});

export const pitcherSchema = z.extend(pitcherDetailsSchema, { id, createdAt: timestamp });

const sessionPlanSchema = z.object({
    name: nameSchema,
    steps: createStepsSchema(z.object({ type, target: zone, pitchCount: stepPitchCountSchema })),
});

export const sessionSchema = z.object({
    id,
    pitcherId: id,
    kind: z.enum(SESSION_KINDS),
    comment: noteSchema,
    date: dateSchema,
    status: z.enum(['active', 'complete']),
    startedAt: timestamp,
    endedAt: z.nullable(timestamp),
    stalePromptAt: z.nullable(timestamp),
    gameId: z.nullable(id),
    tracksCount: z.boolean(),
    startSituation: z.object({ inning, ...count.shape }),
    officialPitchCount: z.nullable(createIntegerSchema(0)),
    pitchLabels: pitchLabelsSchema,
    usesTargets: z.boolean(),
    target: z.nullable(zone),
    plan: z.nullable(sessionPlanSchema),
    recordsSpeed: z.boolean(),
});

export const pitchSchema = z.object({
    id,
    sessionId: z.string(),
    seq: createIntegerSchema(1),
    type,
    zone,
    isStrike: z.boolean(),
    call: z.nullable(z.enum(CALLS)),
    target: z.nullable(zone),
    mph: z.nullable(createIntegerSchema(MIN_MPH, MAX_MPH)),
    recordedAt: timestamp,
});

export const eventSchema = z.object({
    id,
    sessionId: z.string(),
    afterSeq: createIntegerSchema(0),
    details: z.discriminatedUnion('kind', [
        z.object({ kind: z.enum(['endInning', 'nextBatter', 'intentionalWalk']) }),
        z.object({ kind: z.literal('setSituation'), count: z.nullable(count), inning: z.nullable(inning) }),
        z.object({ kind: z.enum(['skipStep', 'repeatStep']), stepIndex: createIntegerSchema(0) }),
    ]),
    recordedAt: timestamp,
});

export const workloadEntrySchema = z.object({
    id,
    pitcherId: id,
    date: dateSchema,
    pitchCount: createIntegerSchema(1),
    gameId: z.nullable(id),
});

export const planSchema = z.extend(planDetailsSchema, { id });
