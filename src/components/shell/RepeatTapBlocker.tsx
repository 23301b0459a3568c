import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { BlockRepeatTapContext } from '../../hooks/useSinglePress';

const DOUBLE_TAP_TIMEOUT_MS = 300;
const DOUBLE_TAP_RADIUS = 24;

interface RepeatTapBlockerProps {
    children: ReactNode;
}

/** Covers the point of a press briefly, so that a double tap on Confirm cannot also hit the next dialog or the pad. */
export function RepeatTapBlocker({ children }: RepeatTapBlockerProps) {
    const [position, setPosition] = useState<{ left: number; top: number } | null>(null);

    const blockRepeatTap = useCallback(({ nativeEvent }: GestureResponderEvent) => {
        // A press from a keyboard or a screen reader has no position.
        if (!nativeEvent?.pageX) return;
        setPosition({ left: nativeEvent.pageX - DOUBLE_TAP_RADIUS, top: nativeEvent.pageY - DOUBLE_TAP_RADIUS });
    }, []);

    useEffect(() => {
        if (!position) return;
        const timer = setTimeout(() => setPosition(null), DOUBLE_TAP_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, [position]);

    return (
        <BlockRepeatTapContext value={blockRepeatTap}>
            {children}
            {position && <View collapsable={false} onStartShouldSetResponder={() => true} style={[styles.blocker, position]} />}
        </BlockRepeatTapContext>
    );
}

const styles = StyleSheet.create({
    blocker: { position: 'absolute', width: DOUBLE_TAP_RADIUS * 2, height: DOUBLE_TAP_RADIUS * 2 },
});
