import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatPitchCount, joinDetails } from '../../domain/format';
import { countPlanPitches, describeCall, type PlanStep } from '../../domain/plans/plan';
import { getTargetZone } from '../../domain/plans/targets';
import { createThemedStyles, RADIUS, SCOREBOARD, SPACE } from '../../styles/theme';
import { ActionButton, AppText, Field, Fill, IconButton, Row, Touchable } from '../common';
import { MiniGrid } from '../grid';
import { StepDialog } from './StepDialog';

const DEFAULT_STEP: PlanStep = { pitch: 'FB', target: 'lowArm', pitchCount: 5 };

interface StepsFieldProps {
    steps: PlanStep[];
    error: string | undefined;
    onChange: (steps: PlanStep[]) => void;
}

export function StepsField({ steps, error, onChange }: StepsFieldProps) {
    const styles = useStyles();
    // `steps.length` stands for a new step.
    const [editedIndex, setEditedIndex] = useState<number | null>(null);

    function spliceSteps(startIndex: number, deleteCount: number, ...newSteps: PlanStep[]) {
        onChange([...steps.slice(0, startIndex), ...newSteps, ...steps.slice(startIndex + deleteCount)]);
    }

    const moveStepUp = (index: number) => spliceSteps(index - 1, 2, ...steps.slice(index - 1, index + 1).reverse());

    return (
        <Field label={joinDetails('Steps', formatPitchCount(countPlanPitches({ steps })))} error={error}>
            {steps.map((step, index) => (
                <Row key={index} style={styles.step}>
                    <Touchable
                        accessibilityHint="Edits this step"
                        onPress={() => setEditedIndex(index)}
                        style={styles.description}
                        testID="plan-step"
                    >
                        <MiniGrid zone={getTargetZone(step.target, 'R')} color={SCOREBOARD.amber} />
                        <Fill>
                            <AppText variant="label">{describeCall(step)}</AppText>
                            <AppText variant="caption" isMuted>
                                {formatPitchCount(step.pitchCount)}
                            </AppText>
                        </Fill>
                    </Touchable>
                    <IconButton
                        icon="arrow-up"
                        label={`Move step ${index + 1} up`}
                        disabled={index === 0}
                        onPress={() => moveStepUp(index)}
                        testID="move-step"
                    />
                    <IconButton
                        icon="close"
                        label={`Remove step ${index + 1}`}
                        onPress={() => spliceSteps(index, 1)}
                        testID="remove-step"
                    />
                </Row>
            ))}
            <ActionButton
                mode="outlined"
                text="Add step"
                icon="plus"
                onPress={() => setEditedIndex(steps.length)}
                testID="add-step"
            />
            {editedIndex !== null && (
                <StepDialog
                    title={`Step ${editedIndex + 1}`}
                    step={steps[editedIndex] ?? DEFAULT_STEP}
                    onChange={(step) => spliceSteps(editedIndex, 1, step)}
                    onClose={() => setEditedIndex(null)}
                />
            )}
        </Field>
    );
}

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        step: { gap: 0, borderRadius: RADIUS.panel, borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
        description: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, padding: SPACE.sm, paddingRight: 0 },
    })
);
