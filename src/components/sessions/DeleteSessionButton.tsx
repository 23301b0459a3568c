import { useState } from 'react';
import { getGameLoad } from '../../domain/armCare/workload';
import { formatPitchCount } from '../../domain/format';
import type { Outing } from '../../domain/outing';
import { useAppDispatch } from '../../state/hooks';
import { deleteSession } from '../../state/sessions/sessionThunks';
import { ActionButton, AppDialog, AppText, SwitchRow } from '../common';

interface DeleteSessionButtonProps {
    outing: Outing;
    onDeleted: () => void;
}

export function DeleteSessionButton({ outing, onDeleted }: DeleteSessionButtonProps) {
    const dispatch = useAppDispatch();
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    const [wasNeverThrown, setWasNeverThrown] = useState(false);
    const load = getGameLoad(outing);

    function openDialog() {
        setWasNeverThrown(false);
        setIsDialogOpen(true);
    }

    async function confirmDeletion() {
        setIsDialogOpen(false);
        if (await dispatch(deleteSession(outing.session.id, { keepsWorkload: !wasNeverThrown }))) onDeleted();
    }

    return (
        <>
            <ActionButton
                mode="text"
                text="Delete session"
                icon="delete-outline"
                isDestructive
                onPress={openDialog}
                testID="delete-session"
            />
            {isDialogOpen && (
                <AppDialog
                    title="Delete this session?"
                    onCancel={() => setIsDialogOpen(false)}
                    confirm={{ text: 'Delete', isDestructive: true, onPress: confirmDeletion }}
                >
                    <AppText>Its chart is deleted. This cannot be undone.</AppText>
                    {load && (
                        <SwitchRow
                            icon="arm-flex-outline"
                            title="These pitches were never thrown"
                            description={`${formatPitchCount(load.pitchCount)} will ${wasNeverThrown ? 'no longer' : 'still'} count toward rest`}
                            value={wasNeverThrown}
                            onChange={setWasNeverThrown}
                            testID="never-thrown"
                        />
                    )}
                </AppDialog>
            )}
        </>
    );
}
