import { useLocalSearchParams } from 'expo-router';
import { planDetailsSchema } from '../../domain/fields';
import { useForm } from '../../hooks/useForm';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { addPlan, updatePlan } from '../../state/plans/planThunks';
import { FormScreen, NotFoundScreen, TextField } from '../common';
import { StepsField } from './StepsField';

const TITLES = { new: 'New plan', copy: 'Copy plan', edit: 'Edit plan' };

interface PlanFormScreenProps {
    mode: keyof typeof TITLES;
}

export function PlanFormScreen({ mode }: PlanFormScreenProps) {
    const { id } = useLocalSearchParams<{ id?: string }>();
    const dispatch = useAppDispatch();
    const plan = useAppSelector((state) => state.plans.find((candidate) => candidate.id === id));
    const { name, steps } = plan ?? { name: '', steps: [] };
    const form = useForm(planDetailsSchema, { name: mode === 'copy' ? `${name} 2` : name, steps });
    if (mode !== 'new' && !plan) return <NotFoundScreen />;

    return (
        <FormScreen
            title={TITLES[mode]}
            form={form}
            onSave={(details) => dispatch(plan && mode === 'edit' ? updatePlan(plan.id, details) : addPlan(details))}
        >
            <TextField
                label="Name"
                value={form.values.name}
                error={form.errors.name}
                onChangeText={(text) => form.setValue('name', text)}
                testID="plan-name"
            />
            <StepsField
                steps={form.values.steps}
                error={form.errors.steps}
                onChange={(newSteps) => form.setValue('steps', newSteps)}
            />
        </FormScreen>
    );
}
