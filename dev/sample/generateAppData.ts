import type { AppData } from '../../src/domain/appData';
import { INITIAL_APP_STATE } from '../../src/domain/appState';
import { addDays, toIsoDate } from '../../src/domain/calendar';
import type { Pitcher, PitcherDetails } from '../../src/domain/pitcher';
import { DEFAULT_PITCH_LABELS } from '../../src/domain/pitchTypes';
import { STARTER_PLANS } from '../../src/domain/plans/starterPlans';
import { createSession, type Session, type SessionSetup } from '../../src/domain/session';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { generateOuting } from './generateOuting';
import { createRandom } from './random';

interface OutingProfile extends Partial<SessionSetup> {
    daysAgo: number;
    pitchCount: number;
    isActive?: boolean;
}

export interface PitcherProfile {
    details: Pick<PitcherDetails, 'name'> & Partial<PitcherDetails>;
    outings: OutingProfile[];
}

const DEFAULT_DETAILS = { throws: 'R', sport: 'baseball', level: '11-12', notes: null, pitchLabels: DEFAULT_PITCH_LABELS } as const;
const DEFAULT_SETUP = {
    kind: 'game',
    comment: null,
    tracksCount: false,
    usesTargets: false,
    recordsSpeed: false,
    plan: null,
} as const;

function generateSession(id: string, pitcher: Pitcher, profile: OutingProfile, now: Date): Session {
    const start = new Date(now);
    start.setDate(now.getDate() - profile.daysAgo);
    const startedAt = start.toISOString();
    const setup: SessionSetup = { ...DEFAULT_SETUP, date: toIsoDate(start), ...profile };
    const session = createSession({ id, pitcher, setup, startedAt });
    return profile.isActive ? session : { ...session, status: 'complete', endedAt: startedAt };
}

export function generateAppData(profiles: PitcherProfile[], now: Date, seed: number): AppData {
    const random = createRandom(seed);
    const staff = profiles.map(({ details, outings }) => {
        const pitcher = { ...DEFAULT_DETAILS, ...details, id: random.nextId(), createdAt: now.toISOString() };
        const generate = (profile: OutingProfile) =>
            generateOuting(random, generateSession(random.nextId(), pitcher, profile, now), profile.pitchCount);
        return { pitcher, outings: outings.map(generate) };
    });
    const pitchers = staff.map(({ pitcher }) => pitcher);
    const outings = staff.flatMap((member) => member.outings);
    const sessions = outings.map(({ session }) => session);
    const unchartedDate = addDays(toIsoDate(now), -13);

    return {
        pitchers,
        sessions,
        pitches: outings.flatMap(({ pitches }) => pitches),
        events: outings.flatMap(({ events }) => events),
        workload: pitchers
            .slice(0, 1)
            .map(({ id }) => ({ id: random.nextId(), pitcherId: id, date: unchartedDate, pitchCount: 18, gameId: null })),
        plans: STARTER_PLANS,
        settings: DEFAULT_SETTINGS,
        appState: {
            ...INITIAL_APP_STATE,
            currentPitcherId: pitchers[0]?.id ?? null,
            activeSessionId: sessions.find(({ status }) => status === 'active')?.id ?? null,
        },
    };
}
