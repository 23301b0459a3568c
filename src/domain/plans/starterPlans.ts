import type { Plan } from './plan';

/** Stored once, when the plans table is created. From then on they are ordinary plans. */
export const STARTER_PLANS: Plan[] = [
    {
        id: '5c1f0a52-7b0e-4d51-9a40-000000000015',
        name: 'First strikes',
        steps: [
            { pitch: 'FB', target: 'lowArm', pitchCount: 4 },
            { pitch: 'FB', target: 'lowGlove', pitchCount: 4 },
            { pitch: 'CH', target: 'lowArm', pitchCount: 3 },
            { pitch: 'FB', target: 'highArm', pitchCount: 2 },
            { pitch: 'CH', target: 'lowArm', pitchCount: 1 },
            { pitch: 'FB', target: 'lowGlove', pitchCount: 1 },
        ],
    },
    {
        id: '5c1f0a52-7b0e-4d51-9a40-000000000025',
        name: 'Between starts',
        steps: [
            { pitch: 'FB', target: 'lowArm', pitchCount: 5 },
            { pitch: 'FB', target: 'lowGlove', pitchCount: 5 },
            { pitch: 'CH', target: 'lowArm', pitchCount: 4 },
            { pitch: 'FB', target: 'highGlove', pitchCount: 3 },
            { pitch: 'CB', target: 'lowGlove', pitchCount: 4 },
            { pitch: 'CB', target: 'belowGlove', pitchCount: 2 },
            { pitch: 'FB', target: 'lowGlove', pitchCount: 2 },
        ],
    },
    {
        id: '5c1f0a52-7b0e-4d51-9a40-000000000040',
        name: 'Full mix',
        steps: [
            { pitch: 'FB', target: 'lowArm', pitchCount: 5 },
            { pitch: 'FB', target: 'lowGlove', pitchCount: 5 },
            { pitch: 'CH', target: 'lowArm', pitchCount: 5 },
            { pitch: 'FB', target: 'highArm', pitchCount: 3 },
            { pitch: 'CB', target: 'lowGlove', pitchCount: 4 },
            { pitch: 'FB', target: 'highGlove', pitchCount: 3 },
            { pitch: 'SL', target: 'lowGlove', pitchCount: 4 },
            { pitch: 'SL', target: 'lowWideGlove', pitchCount: 2 },
            { pitch: 'FB', target: 'aboveArm', pitchCount: 2 },
            { pitch: 'CB', target: 'belowGlove', pitchCount: 2 },
            { pitch: 'CH', target: 'belowArm', pitchCount: 2 },
            { pitch: 'FB', target: 'lowGlove', pitchCount: 3 },
        ],
    },
];
