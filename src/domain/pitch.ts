import type { IsoDateTime } from './calendar';
import { joinDetails } from './format';
import { PITCH_NAMES, type PitchType } from './pitchTypes';
import { ZONE_CELLS, type Zone } from './zones';

/** A pitch before the database has numbered it. */
export interface NewPitch {
    id: string;
    sessionId: string;
    type: PitchType;
    zone: Zone;
    isStrike: boolean;
    recordedAt: IsoDateTime;
}

export interface Pitch extends NewPitch {
    /** Position in its session: 1…n without gaps. */
    seq: number;
}

export type PitchResult = 'strike' | 'ball';
export const RESULT_NAMES: Record<PitchResult, string> = { strike: 'Strike', ball: 'Ball' };

export function getResult({ isStrike }: Pick<Pitch, 'isStrike'>): PitchResult {
    return isStrike ? 'strike' : 'ball';
}

/** Example: "#14 · CB · low right · Ball". */
export function describePitch(pitch: Pitch): string {
    return joinDetails(`#${pitch.seq}`, pitch.type, ZONE_CELLS[pitch.zone].name, RESULT_NAMES[getResult(pitch)]);
}

export function describePitchAloud(pitch: Pitch): string {
    return `${RESULT_NAMES[getResult(pitch)]}. ${PITCH_NAMES[pitch.type]}, ${ZONE_CELLS[pitch.zone].name}. Pitch ${pitch.seq}.`;
}
