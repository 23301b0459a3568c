import { CALLS, RULING_NAMES, type Call } from '../../../domain/pitch';
import { selectLastPitch } from '../../../state/charting/chartingSelectors';
import { markLastPitch } from '../../../state/charting/correctionThunks';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { Row } from '../../common';
import { PanelButton } from '../PanelButton';

export function CallButtons() {
    return (
        <Row>
            {CALLS.map((call) => (
                <CallButton key={call} call={call} />
            ))}
        </Row>
    );
}

function CallButton({ call }: { call: Call }) {
    const dispatch = useAppDispatch();
    const isSelected = useAppSelector((state) => selectLastPitch(state)?.call === call);
    return (
        <PanelButton
            role="switch"
            aria-checked={isSelected}
            aria-label={`Last pitch: ${RULING_NAMES[call]}`}
            text={RULING_NAMES[call]}
            isSelected={isSelected}
            onPress={() => dispatch(markLastPitch(call))}
            testID={`call-${call}`}
        />
    );
}
