import type { IsoDateTime } from './calendar';
import { joinDetails } from './format';
import { formatCount, type Count } from './situation';

export type EventDetails =
    | { kind: 'endInning' | 'nextBatter' | 'intentionalWalk' }
    /** A null part is left as the pitches made it. */
    | { kind: 'setSituation'; count: Count | null; inning: number | null }
    /** `stepIndex` is the step that the plan continues with. */
    | { kind: 'skipStep' | 'repeatStep'; stepIndex: number };

/** Something that happened between pitches. */
export interface SessionEvent {
    id: string;
    sessionId: string;
    /** The `seq` of the pitch before it, or 0. */
    afterSeq: number;
    details: EventDetails;
    recordedAt: IsoDateTime;
}

export function describeEvent({ details }: SessionEvent): string {
    switch (details.kind) {
        case 'endInning':
            return 'Inning ended';
        case 'nextBatter':
            return 'Next batter';
        case 'intentionalWalk':
            return 'Intentional walk';
        case 'skipStep':
            return `Skipped step ${details.stepIndex}`;
        case 'repeatStep':
            return `Repeated step ${details.stepIndex + 1}`;
        case 'setSituation':
            return joinDetails(
                details.count && `Count set to ${formatCount(details.count)}`,
                details.inning !== null && `Inning set to ${details.inning}`
            );
    }
}
