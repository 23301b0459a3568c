import type { Voice } from '../../src/services/voice/voice';

export const browserVoice: Voice = {
    async speak(text) {
        speechSynthesis.cancel();
        speechSynthesis.speak(new SpeechSynthesisUtterance(text));
    },
};
