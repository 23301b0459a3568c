import { router } from 'expo-router';
import { formatPitchCount, joinDetails } from '../../domain/format';
import { getPitchName } from '../../domain/pitchTypes';
import { countPlanPitches, listPlanPitches, type Plan } from '../../domain/plans/plan';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { deletePlan } from '../../state/plans/planThunks';
import { ActionButton, AppText, Card, EmptyState, Footer, Row, Screen, ScrollColumn, type ActionButtonProps } from '../common';

const NEW_PLAN: ActionButtonProps = {
    text: 'New plan',
    icon: 'plus',
    onPress: () => router.push('/plans/new'),
    testID: 'new-plan',
};

export function PlansScreen() {
    const plans = useAppSelector((state) => state.plans);
    return (
        <Screen title="Bullpen plans" isPushed>
            {plans.length === 0 ? (
                <EmptyState
                    icon="clipboard-list-outline"
                    title="No plans"
                    message="A plan calls the type and target of each pitch."
                    action={NEW_PLAN}
                />
            ) : (
                <>
                    <ScrollColumn>
                        {plans.map((plan) => (
                            <PlanCard key={plan.id} plan={plan} />
                        ))}
                    </ScrollColumn>
                    <Footer>
                        <ActionButton {...NEW_PLAN} />
                    </Footer>
                </>
            )}
        </Screen>
    );
}

function PlanCard({ plan }: { plan: Plan }) {
    const dispatch = useAppDispatch();
    const requestConfirmation = useConfirmation();

    async function confirmDeletion() {
        const isConfirmed = await requestConfirmation({
            title: `Delete ${plan.name}?`,
            message: 'Sessions that followed it stay as they are.',
            confirmText: 'Delete',
            isDestructive: true,
        });
        if (isConfirmed) await dispatch(deletePlan(plan.id));
    }

    return (
        <Card title={plan.name} testID="plan-card">
            <AppText isMuted>
                {joinDetails(formatPitchCount(countPlanPitches(plan)), listPlanPitches(plan).map(getPitchName).join(', '))}
            </AppText>
            <Row wraps>
                <ActionButton
                    mode="outlined"
                    text="Edit"
                    icon="pencil-outline"
                    onPress={() => router.push(`/plans/${plan.id}/edit`)}
                    testID="edit-plan"
                />
                <ActionButton
                    mode="outlined"
                    text="Copy"
                    icon="content-copy"
                    onPress={() => router.push(`/plans/${plan.id}/copy`)}
                    testID="copy-plan"
                />
                <ActionButton mode="text" text="Delete" isDestructive onPress={confirmDeletion} testID="delete-plan" />
            </Row>
        </Card>
    );
}
