import { View } from 'react-native';
import { formatPitchCount, joinDetails } from '../../domain/format';
import type { Pitcher } from '../../domain/pitcher';
import { findTypeByLabel, getPitchName } from '../../domain/pitchTypes';
import { countPlanPitches, listPlanPitches, resolvePlan, type Plan } from '../../domain/plans/plan';
import { AppText, Card, Field, OptionRow } from '../common';
import { PlanSettings } from '../plans';

interface PlanFieldProps {
    pitcher: Pitcher;
    plans: readonly Plan[];
    value: string | null;
    error: string | undefined;
    onChange: (planId: string) => void;
}

function describePlanFor(pitcher: Pitcher, plan: Plan): string {
    const skippedLabels = listPlanPitches(plan).filter((label) => !findTypeByLabel(pitcher.pitchLabels, label));
    return joinDetails(
        formatPitchCount(countPlanPitches(resolvePlan(plan, pitcher))),
        skippedLabels.length > 0 && `skips ${skippedLabels.map(getPitchName).join(', ')}`
    );
}

export function PlanField({ pitcher, plans, value, error, onChange }: PlanFieldProps) {
    return (
        <Card>
            <Field label="Plan" error={error}>
                <View role="radiogroup" aria-label="Plan">
                    {plans.map((plan) => (
                        <OptionRow
                            key={plan.id}
                            title={plan.name}
                            isSelected={plan.id === value}
                            onSelect={() => onChange(plan.id)}
                            testID="plan-option"
                        >
                            <AppText variant="caption" isMuted>
                                {describePlanFor(pitcher, plan)}
                            </AppText>
                        </OptionRow>
                    ))}
                </View>
            </Field>
            <PlanSettings />
        </Card>
    );
}
