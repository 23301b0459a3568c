import { mkdirSync, writeFileSync } from 'node:fs';

const SAMPLE_RATE = 22050;
const OUTPUT_DIRECTORY = 'assets/sounds';

/** Returns samples in [-1, 1]. `harmonics` holds the amplitude of each multiple of `frequency`. */
function synthesizeTone(frequency: number, seconds: number, harmonics: number[]): number[] {
    return Array.from({ length: Math.round(seconds * SAMPLE_RATE) }, (_, index) => {
        const time = index / SAMPLE_RATE;
        const envelope = Math.min(1, time / 0.003) * (1 - time / seconds);
        const phase = 2 * Math.PI * frequency * time;
        return envelope * harmonics.reduce((sum, amplitude, harmonic) => sum + amplitude * Math.sin(phase * (harmonic + 1)), 0);
    });
}

/** Encodes 16-bit mono PCM, normalised to just under full scale. */
function encodeWav(samples: number[]): Buffer {
    const peak = Math.max(...samples.map(Math.abs));
    const pcm = Buffer.from(Int16Array.from(samples, (sample) => (sample / peak) * 31000).buffer);
    const header = Buffer.alloc(44);
    header.write('RIFF', 0);
    header.writeUInt32LE(36 + pcm.length, 4);
    header.write('WAVEfmt ', 8);
    header.writeUInt32LE(16, 16); // Format chunk size
    header.writeUInt16LE(1, 20); // PCM
    header.writeUInt16LE(1, 22); // Channel count
    header.writeUInt32LE(SAMPLE_RATE, 24);
    header.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second
    header.writeUInt16LE(2, 32); // Bytes per frame
    header.writeUInt16LE(16, 34); // Bits per sample
    header.write('data', 36);
    header.writeUInt32LE(pcm.length, 40);
    return Buffer.concat([header, pcm]);
}

// The two differ in pitch, rhythm and timbre. The ball has strong harmonics because a phone speaker drops low frequencies.
const strike = [...synthesizeTone(1568, 0.08, [0.8, 0.2]), ...synthesizeTone(2093, 0.14, [0.8, 0.2])];
const ball = synthesizeTone(294, 0.22, [0.3, 0.3, 0.25, 0.1, 0.05]);

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(`${OUTPUT_DIRECTORY}/strike.wav`, encodeWav(strike));
writeFileSync(`${OUTPUT_DIRECTORY}/ball.wav`, encodeWav(ball));
