import { joinDetails } from '../../domain/format';
import {
    ALTERNATE_LABELS,
    findTypeByLabel,
    getPitchName,
    PITCH_TYPES,
    type PitchLabel,
    type PitchLabels,
    type PitchType,
} from '../../domain/pitchTypes';
import { AppText, ChoiceGroup, Disclosure } from '../common';

interface PitchLabelsFieldProps {
    value: PitchLabels;
    onChange: (labels: PitchLabels) => void;
}

export function PitchLabelsField({ value, onChange }: PitchLabelsFieldProps) {
    function assignLabel(type: PitchType, label: PitchLabel) {
        // A label belongs to one button, so the button that had it returns to its default.
        const previousType = findTypeByLabel(value, label) ?? type;
        onChange({ ...value, [previousType]: previousType, [type]: label });
    }

    return (
        <Disclosure
            title="Pitch buttons"
            description={joinDetails(...PITCH_TYPES.map((type) => value[type]))}
            testID="pitch-labels"
        >
            <AppText variant="caption" isMuted>
                New labels apply from the next session. Earlier sessions keep theirs.
            </AppText>
            {PITCH_TYPES.map((type, index) => (
                <ChoiceGroup
                    key={type}
                    label={`Button ${index + 1}`}
                    choices={[type, ...ALTERNATE_LABELS].map((label) => ({
                        value: label,
                        text: getPitchName(label),
                        testID: `label-${type}-${label}`,
                    }))}
                    value={value[type]}
                    onChange={(label) => assignLabel(type, label)}
                />
            ))}
        </Disclosure>
    );
}
