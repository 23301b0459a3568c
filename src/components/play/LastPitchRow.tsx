import { describePitch } from '../../domain/pitch';
import { selectLastPitch } from '../../state/charting/chartingSelectors';
import { undoLastEntry } from '../../state/charting/chartingThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { AppText, Fill, Row } from '../common';
import { PanelButton } from './PanelButton';

export function LastPitchRow() {
    const dispatch = useAppDispatch();
    const lastPitch = useAppSelector(selectLastPitch);
    return (
        <Row>
            <Fill>
                <AppText variant="label" fitsBox testID="last-pitch">
                    {lastPitch ? describePitch(lastPitch) : 'Tap where the pitch crossed'}
                </AppText>
            </Fill>
            <PanelButton text="Undo" icon="undo" isCompact onPress={() => dispatch(undoLastEntry())} testID="undo" />
        </Row>
    );
}
