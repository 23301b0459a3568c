import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import type { PitchResult } from '../../domain/pitch';
import type { SoundPlayer } from './soundPlayer';

type Players = Record<PitchResult, AudioPlayer>;

async function createPlayers(): Promise<Players> {
    await setAudioModeAsync({
        playsInSilentMode: false,
        interruptionMode: 'mixWithOthers',
        allowsRecording: false,
        shouldPlayInBackground: false,
    });
    // Otherwise iOS deactivates the audio session 100 ms after each sound.
    const options = { keepAudioSessionActive: true };
    return {
        strike: createAudioPlayer(require('../../../assets/sounds/strike.wav'), options),
        ball: createAudioPlayer(require('../../../assets/sounds/ball.wav'), options),
    };
}

export function createExpoSoundPlayer(): SoundPlayer {
    let players: Promise<Players> | undefined;

    function getPlayers(): Promise<Players> {
        players ??= createPlayers().catch((error: unknown) => {
            // The next call retries: audio setup can fail temporarily, during a phone call for example.
            players = undefined;
            throw error;
        });
        return players;
    }

    return {
        async preload() {
            await getPlayers();
        },
        async play(result) {
            const player = (await getPlayers())[result];
            // play() does not rewind a finished sound.
            player.pause();
            await player.seekTo(0);
            player.play();
        },
    };
}
