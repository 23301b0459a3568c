import { useState } from 'react';
import { getCallRuling, type Ruling } from '../../domain/corrections';
import { CALLS, getResult, RULING_NAMES, type Call, type Pitch, type PitchResult } from '../../domain/pitch';
import { PITCH_TYPES } from '../../domain/pitchTypes';
import type { Session } from '../../domain/session';
import { isInStrikeZone, type Zone } from '../../domain/zones';
import { deletePitch, updatePitch } from '../../state/charting/correctionThunks';
import { useAppDispatch } from '../../state/hooks';
import type { WriteThunk } from '../../state/writes';
import { ActionButton, AppDialog, AppText, ChoiceGroup, SpeedDialog } from '../common';
import { ZonePicker } from '../grid';

const RESULTS: PitchResult[] = ['strike', 'ball'];

function toRuling(choice: PitchResult | Call): Ruling {
    return choice === 'strike' || choice === 'ball' ? { isStrike: choice === 'strike', call: null } : getCallRuling(choice);
}

interface EditPitchDialogProps {
    session: Session;
    pitch: Pitch;
    onClose: () => void;
}

export function EditPitchDialog({ session, pitch, onClose }: EditPitchDialogProps) {
    const dispatch = useAppDispatch();
    const [view, setView] = useState<'fields' | 'speed' | 'deletion'>('fields');
    const [draft, setDraft] = useState({
        type: pitch.type,
        zone: pitch.zone,
        isStrike: pitch.isStrike,
        call: pitch.call,
        mph: pitch.mph,
    });
    const typeChoices = PITCH_TYPES.map((type) => ({ value: type, text: session.pitchLabels[type], testID: `edit-type-${type}` }));
    const rulings = session.tracksCount ? [...RESULTS, ...CALLS] : RESULTS;
    const rulingChoices = rulings.map((value) => ({ value, text: RULING_NAMES[value], testID: `edit-result-${value}` }));

    function changeZone(zone: Zone) {
        // A result that only came from the old cell follows the pitch to the new one.
        const hasDefaultResult = draft.call === null && draft.isStrike === isInStrikeZone(draft.zone);
        setDraft({ ...draft, zone, isStrike: hasDefaultResult ? isInStrikeZone(zone) : draft.isStrike });
    }

    async function writeAndClose(write: WriteThunk) {
        if (await dispatch(write)) onClose();
    }

    if (view === 'speed') {
        return (
            <SpeedDialog
                pitch={{ seq: pitch.seq, mph: draft.mph }}
                onChange={(mph) => setDraft({ ...draft, mph })}
                onClose={() => setView('fields')}
            />
        );
    }
    if (view === 'deletion') {
        return (
            <AppDialog
                title={`Delete pitch #${pitch.seq}?`}
                onCancel={() => setView('fields')}
                confirm={{ text: 'Delete', isDestructive: true, onPress: () => writeAndClose(deletePitch(pitch.id)) }}
            >
                <AppText>The pitches after it move up by one.</AppText>
            </AppDialog>
        );
    }
    return (
        <AppDialog
            title={`Pitch #${pitch.seq}`}
            onCancel={onClose}
            confirm={{ text: 'Save', onPress: () => writeAndClose(updatePitch(pitch.id, draft)) }}
        >
            <ChoiceGroup
                label="Pitch type"
                choices={typeChoices}
                value={draft.type}
                onChange={(type) => setDraft({ ...draft, type })}
                hidesLabel
                fillsRow
            />
            <ZonePicker value={draft.zone} onChange={changeZone} />
            <ChoiceGroup
                label="Result"
                choices={rulingChoices}
                value={draft.call ?? getResult(draft)}
                onChange={(choice) => setDraft({ ...draft, ...toRuling(choice) })}
                hidesLabel
                fillsRow={!session.tracksCount}
            />
            {session.recordsSpeed && (
                <ActionButton
                    mode="outlined"
                    text={draft.mph === null ? 'Add speed' : `${draft.mph} mph`}
                    icon="speedometer"
                    onPress={() => setView('speed')}
                    testID="edit-speed"
                />
            )}
            <ActionButton
                mode="text"
                text="Delete pitch"
                icon="delete-outline"
                isDestructive
                onPress={() => setView('deletion')}
                testID="delete-pitch"
            />
        </AppDialog>
    );
}
