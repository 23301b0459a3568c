import { PITCH_NAMES, PITCH_TYPES, type PitchType } from '../../domain/pitchTypes';
import { selectChosenType } from '../../state/charting/chartingSelectors';
import { choosePitchType } from '../../state/charting/chartingThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { PitchDot, Row } from '../common';
import { PanelButton } from './PanelButton';

export function TypeButtons() {
    return (
        <Row role="radiogroup" aria-label="Pitch type">
            {PITCH_TYPES.map((type) => (
                <TypeButton key={type} type={type} />
            ))}
        </Row>
    );
}

function TypeButton({ type }: { type: PitchType }) {
    const dispatch = useAppDispatch();
    const isSelected = useAppSelector((state) => selectChosenType(state) === type);
    return (
        <PanelButton
            role="radio"
            aria-checked={isSelected}
            aria-label={PITCH_NAMES[type]}
            text={type}
            isSelected={isSelected}
            onPress={() => dispatch(choosePitchType(type))}
            testID={`type-${type}`}
        >
            <PitchDot type={type} />
        </PanelButton>
    );
}
