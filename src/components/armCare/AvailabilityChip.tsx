import type { Availability } from '../../domain/armCare/availability';
import { StatusChip, type ChipTone } from '../common';

const TONES: Record<Availability['status'], ChipTone> = {
    available: 'success',
    limited: 'warning',
    resting: 'danger',
    unknown: 'neutral',
};

interface AvailabilityChipProps {
    availability: Availability | null;
    testID: string;
}

export function AvailabilityChip({ availability, testID }: AvailabilityChipProps) {
    return availability && <StatusChip text={availability.text} tone={TONES[availability.status]} testID={testID} />;
}
