import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import type { Voice } from './voice';

export function createExpoVoice(): Voice {
    let engineStart: Promise<unknown> | undefined;
    let latestRequestId = 0;

    return {
        async speak(text) {
            const requestId = ++latestRequestId;
            // Android starts its engine on first use, and stop() does not clear phrases that wait for that start.
            engineStart ??= getAvailableVoicesAsync().catch(() => undefined);
            await engineStart;
            await stop();
            if (requestId === latestRequestId) speak(text, { language: 'en' });
        },
    };
}
