import { useSinglePress } from '../../../hooks/useSinglePress';
import { recordEvent } from '../../../state/events/eventThunks';
import { useAppDispatch } from '../../../state/hooks';
import { PanelButton } from '../PanelButton';

export function EndInningButton() {
    const dispatch = useAppDispatch();
    const handlePress = useSinglePress(() => dispatch(recordEvent({ kind: 'endInning' })));
    return <PanelButton text="End inning" onPress={handlePress} testID="end-inning" />;
}
