import { createContext, useContext, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

export const BlockRepeatTapContext = createContext<((event: GestureResponderEvent) => void) | null>(null);

/**
 * Makes a double tap act once. The handler ignores presses until `action` settles,
 * and the second tap cannot reach whatever `action` puts under the finger.
 */
export function useSinglePress(action: () => unknown): (event: GestureResponderEvent) => Promise<void> {
    const blockRepeatTap = useContext(BlockRepeatTapContext);
    const isRunning = useRef(false);

    return async (event) => {
        if (isRunning.current) return;
        isRunning.current = true;
        blockRepeatTap?.(event);
        try {
            await action();
        } finally {
            isRunning.current = false;
        }
    };
}
