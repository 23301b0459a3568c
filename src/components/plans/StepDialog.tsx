import { useState } from 'react';
import { PITCH_LABELS } from '../../domain/pitchTypes';
import { describeCall, MAX_STEP_PITCHES, type PlanStep } from '../../domain/plans/plan';
import { getTargetName, getTargetZone, getZoneTarget } from '../../domain/plans/targets';
import { AppDialog, AppText, ChoiceGroup, Stepper } from '../common';
import { ZonePicker } from '../grid';

const PITCH_CHOICES = PITCH_LABELS.map((label) => ({ value: label, text: label, testID: `step-pitch-${label}` }));

interface StepDialogProps {
    title: string;
    step: PlanStep;
    onChange: (step: PlanStep) => void;
    onClose: () => void;
}

export function StepDialog({ title, step, onChange, onClose }: StepDialogProps) {
    const [draft, setDraft] = useState(step);

    function confirmStep() {
        onChange(draft);
        onClose();
    }

    return (
        <AppDialog title={title} onCancel={onClose} confirm={{ text: 'Done', onPress: confirmStep }}>
            <Stepper
                label="How many"
                value={draft.pitchCount}
                max={MAX_STEP_PITCHES}
                onChange={(pitchCount) => setDraft({ ...draft, pitchCount })}
                testID="step-count"
            />
            <ChoiceGroup
                label="Pitch"
                choices={PITCH_CHOICES}
                value={draft.pitch}
                onChange={(pitch) => setDraft({ ...draft, pitch })}
                hidesLabel
            />
            <AppText variant="label">{describeCall(draft)}</AppText>
            <ZonePicker
                caption="Arm side"
                value={getTargetZone(draft.target, 'R')}
                describeCell={(zone) => getTargetName(getZoneTarget(zone, 'R'))}
                onChange={(zone) => setDraft({ ...draft, target: getZoneTarget(zone, 'R') })}
            />
        </AppDialog>
    );
}
