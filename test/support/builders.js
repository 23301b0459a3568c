import { randomUUID } from 'node:crypto';
import { DEFAULT_PITCH_LABELS } from '../../src/domain/pitchTypes';

const TIMESTAMP = '2027-01-11T18:00:00.000Z';

export const repeatValue = (count, value) => Array.from({ length: count }, () => value);

export function buildPitcherDetails(overrides) {
    return {
        name: 'Sam Reed',
        throws: 'R',
        sport: 'baseball',
        level: null,
        notes: null,
        pitchLabels: DEFAULT_PITCH_LABELS,
        ...overrides,
    };
}

export function buildPitcher(overrides) {
    return { ...buildPitcherDetails(), id: randomUUID(), createdAt: TIMESTAMP, ...overrides };
}

export function buildSetup(overrides) {
    return {
        kind: 'bullpen',
        comment: null,
        date: '2027-01-11',
        tracksCount: false,
        usesTargets: false,
        recordsSpeed: false,
        plan: null,
        ...overrides,
    };
}

export function buildSession(overrides) {
    const endedAt = overrides?.status === 'active' ? null : TIMESTAMP;
    return {
        ...buildSetup(),
        id: randomUUID(),
        pitcherId: 'pitcher',
        status: 'complete',
        startedAt: TIMESTAMP,
        endedAt,
        stalePromptAt: null,
        gameId: null,
        startSituation: { inning: 1, balls: 0, strikes: 0 },
        officialPitchCount: null,
        pitchLabels: DEFAULT_PITCH_LABELS,
        target: null,
        ...overrides,
    };
}

export function buildPitch({ zone = 1, ...overrides } = {}) {
    return {
        id: randomUUID(),
        sessionId: 'session',
        seq: 1,
        type: 'FB',
        zone,
        isStrike: zone <= 4,
        call: null,
        target: null,
        mph: null,
        recordedAt: TIMESTAMP,
        ...overrides,
    };
}

/** Each item is a zone, or the overrides of a pitch. */
export function buildPitches(items) {
    return items.map((item, index) => buildPitch({ seq: index + 1, ...(typeof item === 'number' ? { zone: item } : item) }));
}

export function buildOuting(items, sessionOverrides) {
    return { session: buildSession(sessionOverrides), pitches: buildPitches(items), events: [] };
}

export function buildFile(content) {
    const bytes = Buffer.from(content);
    return { byteCount: bytes.length, readBytes: async () => new Uint8Array(bytes) };
}
