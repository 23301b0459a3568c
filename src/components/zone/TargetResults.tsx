import { useState } from 'react';
import { groupBy } from '../../domain/collections';
import type { Pitch } from '../../domain/pitch';
import type { Hand } from '../../domain/pitcher';
import { getTargetName, getZoneTarget } from '../../domain/plans/targets';
import { ZONES, type Zone } from '../../domain/zones';
import { ChoiceGroup } from '../common';
import { HeatGrid } from '../grid';

interface TargetResultsProps {
    pitches: readonly Pitch[];
    hand: Hand;
}

export function TargetResults({ pitches, hand }: TargetResultsProps) {
    const [target, setTarget] = useState<Zone | null>(null);
    const pitchesByTarget = groupBy(pitches, (pitch) => pitch.target);
    const choices = ZONES.filter((zone) => pitchesByTarget.has(zone)).map((zone) => ({
        value: zone,
        text: getTargetName(getZoneTarget(zone, hand)),
        testID: `target-${zone}`,
    }));
    if (choices.length === 0) return null;

    const targetedPitches = target === null ? undefined : pitchesByTarget.get(target);
    return (
        <>
            <ChoiceGroup
                label="Where each target’s pitches landed"
                choices={choices}
                value={target}
                onChange={(zone) => setTarget(zone === target ? null : zone)}
            />
            {targetedPitches && <HeatGrid pitches={targetedPitches} target={target} testIDPrefix="landed" />}
        </>
    );
}
