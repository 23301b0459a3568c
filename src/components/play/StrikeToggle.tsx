import { StyleSheet } from 'react-native';
import { strikeTogglePressed } from '../../state/charting/chartingSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { PanelButton } from './PanelButton';

interface StrikeToggleProps {
    text: string;
}

export function StrikeToggle({ text }: StrikeToggleProps) {
    const dispatch = useAppDispatch();
    const isOn = useAppSelector((state) => state.charting.overrides.isStrike);
    return (
        <PanelButton
            role="switch"
            aria-checked={isOn}
            text={text}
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
