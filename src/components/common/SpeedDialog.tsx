import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { EMPTY_VALUE } from '../../domain/format';
import type { Pitch } from '../../domain/pitch';
import { classifySpeedDigits, MAX_MPH, MIN_MPH } from '../../domain/speed';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles, RADIUS, SPACE, useColors } from '../../styles/theme';
import { AppDialog } from './AppDialog';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Touchable } from './Touchable';

const DIGITS = [...'1234567890'];
/** Long enough to absorb a radar gun's decimal digit, which would otherwise land on the pad as a pitch. */
const CLOSE_DELAY_MS = 700;

interface SpeedDialogProps {
    pitch: Pick<Pitch, 'seq' | 'mph'>;
    onChange: (mph: number | null) => void;
    onClose: () => void;
}

/** A digit pad that closes by itself once the digits make a speed. */
export function SpeedDialog({ pitch, onChange, onClose }: SpeedDialogProps) {
    const styles = useStyles();
    const colors = useColors();
    const [digits, setDigits] = useState('');
    const isInvalid = digits !== '' && classifySpeedDigits(digits) === 'invalid';
    const isComplete = classifySpeedDigits(digits) === 'complete';
    const hint = isComplete ? 'Got it' : `${isInvalid ? 'Out of range. ' : ''}Enter ${MIN_MPH} to ${MAX_MPH}`;
    const skipText = pitch.mph === null ? 'Skip' : `Keep ${pitch.mph}`;
    useAnnouncement(hint);

    const closeDialog = useEffectEvent(onClose);
    useEffect(() => {
        if (!isComplete) return;
        const timer = setTimeout(closeDialog, CLOSE_DELAY_MS);
        return () => clearTimeout(timer);
    }, [isComplete]);

    function removeSpeed() {
        onChange(null);
        onClose();
    }

    function appendDigit(digit: string) {
        if (isComplete) return;
        const newDigits = isInvalid ? digit : digits + digit;
        setDigits(newDigits);
        if (classifySpeedDigits(newDigits) === 'complete') onChange(Number(newDigits));
    }

    return (
        <AppDialog
            title={`Speed of pitch #${pitch.seq}`}
            cancelText={isComplete ? 'Done' : skipText}
            onCancel={onClose}
            confirm={
                isComplete || pitch.mph === null
                    ? undefined
                    : { mode: 'text', text: 'Remove speed', isDestructive: true, onPress: removeSpeed }
            }
        >
            <AppText variant="display" isCentered>{`${digits || EMPTY_VALUE} mph`}</AppText>
            <AppText variant="caption" aria-live="polite" color={isInvalid ? colors.dangerText : colors.mutedText} isCentered>
                {hint}
            </AppText>
            <Row wraps style={styles.keys}>
                {DIGITS.map((digit) => (
                    <Touchable key={digit} onPress={() => appendDigit(digit)} style={styles.key} testID={`digit-${digit}`}>
                        <AppText variant="display" fitsBox>
                            {digit}
                        </AppText>
                    </Touchable>
                ))}
                <IconButton
                    icon="backspace-outline"
                    label="Delete digit"
                    onPress={() => setDigits(digits.slice(0, -1))}
                    style={styles.key}
                />
            </Row>
        </AppDialog>
    );
}

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        keys: { justifyContent: 'flex-end', columnGap: '2.5%', rowGap: SPACE.sm },
        key: {
            width: '31.5%',
            height: 64,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: RADIUS.panel,
            backgroundColor: colors.tint,
        },
    })
);
