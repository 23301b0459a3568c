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
