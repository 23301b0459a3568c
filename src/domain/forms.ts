import * as z from 'zod/mini';
import { dateSchema, noteSchema } from './fields';
import type { Pitcher } from './pitcher';
import { resolvePlan, type Plan } from './plans/plan';
import { SESSION_KINDS, type SessionSetup } from './session';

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

const newSessionFieldsSchema = z.object({
    kind: z.enum(SESSION_KINDS),
    date: dateSchema,
    comment: noteSchema,
    tracksCount: z.boolean(),
    usesTargets: z.boolean(),
    recordsSpeed: z.boolean(),
    followsPlan: z.boolean(),
    planId: z.nullable(z.string()),
});

export function createNewSessionFormSchema(pitcher: Pitcher, plans: readonly Plan[]) {
    return z.pipe(
        newSessionFieldsSchema,
        z.transform(({ followsPlan, planId, ...fields }, { issues }): SessionSetup => {
            if (fields.kind !== 'bullpen' || !followsPlan) return { ...fields, plan: null };
            const chosenPlan = plans.find(({ id }) => id === planId);
            const plan = chosenPlan ? resolvePlan(chosenPlan, pitcher) : null;
            if (!plan || plan.steps.length === 0) {
                const message = plan ? `${pitcher.name} throws none of this plan’s pitches` : 'Choose a plan';
                issues.push({ code: 'custom', path: ['planId'], input: planId, message });
            }
            return { ...fields, plan };
        })
    );
}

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
