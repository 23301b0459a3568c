/** Every screen and dialog, as the ids to tap after a launch with the sample data. */
const SAMPLE_SCREENS = {
    pitchers: [],
    play: ['tab-play'],
    zone: ['tab-zone'],
    summary: ['tab-summary'],
    'pitcher-form': ['edit-pitcher'],
    'pitcher-form-error': ['add-pitcher', 'save'],
    'discard-changes': ['edit-pitcher', 'throws-L', 'back'],
    'session-form': ['new-session'],
    'date-picker': ['new-session', 'date-field'],
    'session-edit': ['edit-session'],
    'session-limit': ['new-session', 'kind-bullpen', 'save', 'confirm'],
    'play-plain': ['new-session', 'kind-bullpen', 'save', 'confirm', 'confirm', 'pad-2', 'type-CB', 'pad-9'],
    'end-session': ['tab-play', 'end-session'],
    'play-idle': ['tab-play', 'end-session', 'confirm', 'summary-pitches', 'tab-play'],
    'change-pitcher': ['tab-play', 'change-pitcher', 'reliever-row'],
    situation: ['tab-play', 'count'],
    'pitch-log': ['tab-play', 'open-live-log'],
    'pitch-log-read-only': ['session-row', 'open-log'],
    'pitch-edit': ['tab-play', 'open-live-log', 'log-pitch'],
    'rest-warning': ['new-session', 'save'],
    'session-delete': ['edit-session', 'delete-session'],
    'workload-bars': ['workload-bars'],
    'workload-list': ['open-workload'],
    'workload-form': ['open-workload', 'workload-row'],
    speed: ['tab-play', 'enter-speed', 'digit-6'],
    'pitch-labels': ['edit-pitcher', 'pitch-labels', 'label-SL-Rise'],
    'session-form-plan': ['new-session', 'kind-bullpen', 'follow-plan', 'plan-option'],
    'play-plan': ['new-session', 'kind-bullpen', 'follow-plan', 'record-speed', 'save', 'confirm', 'confirm', 'pad-3'],
    'play-target-mode': [
        'new-session',
        'kind-bullpen',
        'use-targets',
        'save',
        'confirm',
        'confirm',
        'set-target',
        'pad-4',
        'set-target',
    ],
    accuracy: ['tab-zone', 'scope-all', 'target-3'],
    findings: ['tab-summary', 'finding'],
    progress: ['tab-summary', 'progress-charts', 'trend-chart'],
    'summary-details': ['tab-summary', 'speed-row-FB'],
    plans: ['open-settings', 'open-plans'],
    'plan-form': ['open-settings', 'open-plans', 'edit-plan'],
    'plan-step': ['open-settings', 'open-plans', 'new-plan', 'add-step'],
    settings: ['open-settings'],
    help: ['open-settings', 'open-help'],
    about: ['open-settings', 'open-about'],
};

const EMPTY_SCREENS = { 'empty-pitchers': [], 'empty-play': ['tab-play'], 'empty-zone': ['tab-zone'] };

export const SCREENS = [
    ...Object.entries(SAMPLE_SCREENS).map(([name, testIds]) => ({ name, url: '/?sample', testIds })),
    ...Object.entries(EMPTY_SCREENS).map(([name, testIds]) => ({ name, url: '/', testIds })),
    { name: 'photo-denied', url: '/?sample&album=denied', testIds: ['tab-summary', 'save-snapshot'] },
    { name: 'database-error', url: '/?database=unavailable', testIds: [] },
    { name: 'not-found', url: '/no-such-page', testIds: [] },
];

export async function openScreen(page, { url, testIds }) {
    await page.goto(url);
    await page.getByRole('heading').first().waitFor();
    for (const testId of testIds) await page.getByTestId(testId).filter({ visible: true }).last().tap();
    // Outlasts the flash and the press feedback.
    await page.waitForTimeout(600);
}
