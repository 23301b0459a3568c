import type { AppData } from '../../src/domain/appData';
import { INITIAL_APP_STATE } from '../../src/domain/appState';
import { toIsoDate } from '../../src/domain/calendar';
import type { Pitch } from '../../src/domain/pitch';
import type { PitcherDetails } from '../../src/domain/pitcher';
import type { PitchType } from '../../src/domain/pitchTypes';
import type { Session, SessionKind } from '../../src/domain/session';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { isInStrikeZone, type Zone } from '../../src/domain/zones';
import { createRandom, type Random } from './random';

export interface PitcherProfile {
    details: PitcherDetails;
    outings: { kind: SessionKind; daysAgo: number; pitchCount: number; comment?: string; isActive?: boolean }[];
}

const TYPE_MIX: PitchType[] = ['FB', 'FB', 'FB', 'FB', 'FB', 'CB', 'CB', 'SL', 'CH', 'CH', 'CH'];
const USUAL_ZONES: Zone[] = [1, 1, 1, 2, 2, 3, 3, 3, 3, 3, 4, 4, 4, 5, 6, 7, 8, 9, 10, 11, 12];

function generatePitch(random: Random, session: Session, seq: number): Pitch {
    const zone = random.pickItem(USUAL_ZONES);
    return {
        id: random.nextId(),
        sessionId: session.id,
        seq,
        type: random.pickItem(TYPE_MIX),
        zone,
        isStrike: isInStrikeZone(zone),
        recordedAt: session.startedAt,
    };
}

export function generateAppData(profiles: PitcherProfile[], now: Date, seed: number): AppData {
    const random = createRandom(seed);
    const data: AppData = {
        pitchers: [],
        sessions: [],
        pitches: [],
        settings: DEFAULT_SETTINGS,
        appState: { ...INITIAL_APP_STATE },
    };
    for (const { details, outings } of profiles) {
        const pitcher = { ...details, id: random.nextId(), createdAt: now.toISOString() };
        data.pitchers.push(pitcher);
        data.appState.currentPitcherId ??= pitcher.id;
        for (const { kind, daysAgo, pitchCount, comment = null, isActive } of outings) {
            const start = new Date(now);
            start.setDate(now.getDate() - daysAgo);
            const startedAt = start.toISOString();
            const session: Session = {
                id: random.nextId(),
                pitcherId: pitcher.id,
                kind,
                comment,
                date: toIsoDate(start),
                status: isActive ? 'active' : 'complete',
                startedAt,
                endedAt: isActive ? null : startedAt,
                stalePromptAt: null,
            };
            data.sessions.push(session);
            if (isActive) data.appState.activeSessionId = session.id;
            for (let seq = 1; seq <= pitchCount; seq++) data.pitches.push(generatePitch(random, session, seq));
        }
    }
    return data;
}
