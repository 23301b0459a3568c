import type { AppData } from '../../src/domain/appData';
import { generateAppData, type PitcherProfile } from './generateAppData';

/** Invented pitchers. */
const PROFILES: PitcherProfile[] = [
    {
        details: {
            name: 'Theo Marsh',
            throws: 'R',
            sport: 'baseball',
            level: '11-12',
            notes: 'Working on finishing the change-up.',
        },
        outings: [
            { kind: 'game', daysAgo: 17, pitchCount: 58 },
            { kind: 'bullpen', daysAgo: 12, pitchCount: 30 },
            { kind: 'game', daysAgo: 8, pitchCount: 66, tracksCount: true },
            { kind: 'bullpen', daysAgo: 3, pitchCount: 40, usesTargets: true },
            {
                kind: 'game',
                daysAgo: 0,
                pitchCount: 61,
                recordsSpeed: true,
                tracksCount: true,
                comment: 'Home opener, light wind',
                isActive: true,
            },
        ],
    },
    {
        details: {
            name: 'Inés Calloway',
            throws: 'R',
            sport: 'softball',
            level: '13-14',
            pitchLabels: { FB: 'FB', CB: 'Drop', SL: 'Rise', CH: 'CH' },
        },
        outings: [
            { kind: 'bullpen', daysAgo: 9, pitchCount: 45 },
            { kind: 'game', daysAgo: 5, pitchCount: 72 },
        ],
    },
    {
        details: { name: 'Wes O’Dell', throws: 'L', sport: 'baseball', level: '11-12', notes: null },
        outings: [{ kind: 'game', daysAgo: 1, pitchCount: 54 }],
    },
    { details: { name: 'Jun Harlow', throws: 'R', sport: 'baseball', level: '9-10', notes: null }, outings: [] },
];

export function createSampleData(now: Date): AppData {
    return generateAppData(PROFILES, now, 7);
}

/** Five pitchers with five sessions each and every option on. The first pitcher is in a game. */
export function createFullData(now: Date, pitchesPerSession: number, seed: number): AppData {
    const options = { pitchCount: pitchesPerSession, tracksCount: true, usesTargets: true, recordsSpeed: true };
    const profiles = [1, 2, 3, 4, 5].map((number): PitcherProfile => ({
        details: { name: `Pitcher ${number}`, level: '17-18' },
        outings: [
            { ...options, kind: 'game', daysAgo: 20 },
            { ...options, kind: 'bullpen', daysAgo: 16 },
            { ...options, kind: 'game', daysAgo: 12 },
            { ...options, kind: 'bullpen', daysAgo: 9 },
            { ...options, kind: 'game', daysAgo: number === 1 ? 0 : 6, isActive: number === 1 },
        ],
    }));
    return generateAppData(profiles, now, seed);
}
