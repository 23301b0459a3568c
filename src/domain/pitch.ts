import type { IsoDateTime } from './calendar';
import { joinDetails } from './format';
import { getPitchName, type PitchLabels, type PitchType } from './pitchTypes';
import { ZONE_CELLS, type Zone } from './zones';

export const CALLS = ['swing', 'foul', 'inPlay', 'hitBatter'] as const;
export type Call = (typeof CALLS)[number];

export interface Pitch {
    id: string;
    sessionId: string;
    /** Position in its session: 1…n without gaps. */
    seq: number;
    type: PitchType;
    zone: Zone;
    isStrike: boolean;
    /** Null for a ball or a called strike, and in a session that does not track the count. */
    call: Call | null;
    target: Zone | null;
    mph: number | null;
    recordedAt: IsoDateTime;
}

export type PitchChanges = Partial<Pick<Pitch, 'type' | 'zone' | 'isStrike' | 'call' | 'mph'>>;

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
export function describePitch(pitch: Pitch, labels: PitchLabels, resultName = RULING_NAMES[getResult(pitch)]): string {
    return joinDetails(`#${pitch.seq}`, labels[pitch.type], ZONE_CELLS[pitch.zone].name, resultName);
}

export function describePitchAloud(pitch: Pitch, labels: PitchLabels): string {
    const pitchName = getPitchName(labels[pitch.type]);
    return `${RULING_NAMES[getResult(pitch)]}. ${pitchName}, ${ZONE_CELLS[pitch.zone].name}. Pitch ${pitch.seq}.`;
}
