import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Fill, Row } from './Row';

interface StepperProps {
    label: string;
    /** From 1 to `max`. */
    value: number;
    max: number;
    onChange: (value: number) => void;
    testID: string;
}

export function Stepper({ label, value, max, onChange, testID }: StepperProps) {
    useAnnouncement(`${label} ${value}`);
    return (
        <Row>
            <Fill>
                <AppText variant="label">{label}</AppText>
            </Fill>
            <IconButton
                icon="minus-circle-outline"
                label={`${label}, one less`}
                disabled={value <= 1}
                onPress={() => onChange(value - 1)}
                testID={`${testID}-decrease`}
            />
            <AppText variant="title" aria-live="polite" isCentered style={styles.value}>
                {value}
            </AppText>
            <IconButton
                icon="plus-circle-outline"
                label={`${label}, one more`}
                disabled={value >= max}
                onPress={() => onChange(value + 1)}
                testID={`${testID}-increase`}
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    value: { minWidth: 32 },
});
