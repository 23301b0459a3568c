import { useState } from 'react';
import type * as z from 'zod/mini';

export interface Form<Values, Output> {
    values: Values;
    /** By field. Empty until the first `validate`, then updated on every change. */
    errors: Partial<Record<keyof Values, string>>;
    isDirty: boolean;
    /** Set once what the form edits has been saved or deleted, which closes its screen. */
    isComplete: boolean;
    markComplete(): void;
    setValue<Field extends keyof Values>(field: Field, value: Values[Field]): void;
    /** Returns the parsed values, or undefined if a field is invalid. */
    validate(): Output | undefined;
}

export function useForm<Schema extends z.ZodMiniType<object, object>>(
    schema: Schema,
    defaultValues: z.input<Schema>
): Form<z.input<Schema>, z.output<Schema>> {
    type Values = z.input<Schema>;
    const [initialValues] = useState(defaultValues);
    const [values, setValues] = useState(defaultValues);
    const [showsErrors, setShowsErrors] = useState(false);
    const [isComplete, setIsComplete] = useState(false);

    const result = schema.safeParse(values);
    const errors: Partial<Record<keyof Values, string>> = {};
    if (showsErrors) {
        for (const issue of result.error?.issues ?? []) errors[issue.path[0] as keyof Values] ??= issue.message;
    }

    return {
        values,
        errors,
        isDirty: JSON.stringify(values) !== JSON.stringify(initialValues),
        isComplete,
        markComplete: () => setIsComplete(true),
        setValue: (field, value) => setValues((current) => ({ ...current, [field]: value })),
        validate() {
            setShowsErrors(true);
            return result.data;
        },
    };
}
