import type { IsoDateTime } from './calendar';
import { joinDetails } from './format';
import { PITCH_NAMES, type PitchType } from './pitchTypes';
import { ZONE_CELLS, type Zone } from './zones';

export const CALLS = ['swing', 'foul', 'inPlay', 'hitBatter'] as const;
export type Call = (typeof CALLS)[number];

/** A pitch before the database has numbered it. */
export interface NewPitch {
    id: string;
    sessionId: string;
    type: PitchType;
    zone: Zone;
    isStrike: boolean;
    /** Null for a ball or a called strike, and in a session that does not track the count. */
    call: Call | null;
    recordedAt: IsoDateTime;
}

export interface Pitch extends NewPitch {
    /** Position in its session: 1…n without gaps. */
    seq: number;
}

export type PitchChanges = Partial<Pick<Pitch, 'type' | 'zone' | 'isStrike' | 'call'>>;

export type PitchResult = 'strike' | 'ball';

export const RULING_NAMES: Record<PitchResult | Call, string> = {
    strike: 'Strike',
    ball: 'Ball',
    swing: 'Swing',
    foul: 'Foul',
    inPlay: 'In play',
    hitBatter: 'Hit batter',
};

export function getResult({ isStrike }: Pick<Pitch, 'isStrike'>): PitchResult {
    return isStrike ? 'strike' : 'ball';
}

/** Example: "#14 · CB · low right · Ball". */
export function describePitch(pitch: Pitch): string {
    return joinDetails(
        `#${pitch.seq}`,
        pitch.type,
        ZONE_CELLS[pitch.zone].name,
        RULING_NAMES[getResult(pitch)],
        pitch.call && RULING_NAMES[pitch.call]
    );
}

export function describePitchAloud(pitch: Pitch): string {
    return `${RULING_NAMES[getResult(pitch)]}. ${PITCH_NAMES[pitch.type]}, ${ZONE_CELLS[pitch.zone].name}. Pitch ${pitch.seq}.`;
}
