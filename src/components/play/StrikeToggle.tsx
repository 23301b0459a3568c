import { StyleSheet } from 'react-native';
import { strikeTogglePressed } from '../../state/charting/chartingSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { PanelButton } from './PanelButton';

export function StrikeToggle() {
    const dispatch = useAppDispatch();
    const isOn = useAppSelector((state) => state.charting.isStrikeToggleOn);
    return (
        <PanelButton
            role="switch"
            aria-checked={isOn}
            text="Strike (swing/foul)"
            icon={isOn ? 'checkbox-marked' : 'checkbox-blank-outline'}
            isSelected={isOn}
            onPress={() => dispatch(strikeTogglePressed())}
            style={styles.toggle}
            testID="strike-toggle"
        />
    );
}

const styles = StyleSheet.create({
    toggle: { flex: 1.5 },
});
