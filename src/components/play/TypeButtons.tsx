import { getPitchName, PITCH_TYPES, type PitchLabel, type PitchLabels, type PitchType } from '../../domain/pitchTypes';
import { selectNextType } from '../../state/charting/chartingSelectors';
import { choosePitchType } from '../../state/charting/chartingThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { PitchDot, Row } from '../common';
import { PanelButton } from './PanelButton';

interface TypeButtonsProps {
    labels: PitchLabels;
}

export function TypeButtons({ labels }: TypeButtonsProps) {
    return (
        <Row role="radiogroup" aria-label="Pitch type">
            {PITCH_TYPES.map((type) => (
                <TypeButton key={type} type={type} label={labels[type]} />
            ))}
        </Row>
    );
}

function TypeButton({ type, label }: { type: PitchType; label: PitchLabel }) {
    const dispatch = useAppDispatch();
    const isSelected = useAppSelector((state) => selectNextType(state) === type);
    return (
        <PanelButton
            role="radio"
            aria-checked={isSelected}
            accessibilityHint={getPitchName(label)}
            text={label}
            isSelected={isSelected}
            onPress={() => dispatch(choosePitchType(type))}
            testID={`type-${type}`}
        >
            <PitchDot type={type} />
        </PanelButton>
    );
}
