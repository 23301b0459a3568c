import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { createExpoSoundPlayer } from '../../src/services/sound/expoSoundPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

let calls;
beforeEach(() => {
    jest.clearAllMocks();
    calls = [];
    createAudioPlayer.mockReturnValue({
        pause: () => calls.push('pause'),
        seekTo: async (seconds) => calls.push(`seekTo ${seconds}`),
        play: () => calls.push('play'),
    });
});

test('sounds follow the silent switch and mix with music', async () => {
    await createExpoSoundPlayer().preload();
    expect(setAudioModeAsync.mock.calls).toMatchObject([[{ playsInSilentMode: false, interruptionMode: 'mixWithOthers' }]]);
});

test('a sound is rewound before it plays', async () => {
    await createExpoSoundPlayer().play('strike');
    expect(calls).toEqual(['pause', 'seekTo 0', 'play']);
});

test('the two players are created once', async () => {
    const sound = createExpoSoundPlayer();
    await Promise.all([sound.play('strike'), sound.play('ball'), sound.play('strike')]);
    expect(createAudioPlayer).toHaveBeenCalledTimes(2);
});

test('a failed setup is retried by the next sound', async () => {
    setAudioModeAsync.mockRejectedValueOnce(new Error('Audio session is busy'));
    const sound = createExpoSoundPlayer();
    await expect(sound.preload()).rejects.toThrow();
    await sound.play('ball');
    expect(calls).toContain('play');
});
