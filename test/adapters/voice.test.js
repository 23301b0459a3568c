import { speak } from 'expo-speech';
import { createExpoVoice } from '../../src/services/voice/expoVoice';

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: async () => [], stop: async () => undefined, speak: jest.fn() }));

test('of several quick calls only the last is spoken', async () => {
    const voice = createExpoVoice();
    await Promise.all([voice.speak('First'), voice.speak('Second')]);
    expect(speak.mock.calls).toEqual([['Second', { language: 'en' }]]);
});
