import { useState } from 'react';
import type { Session } from '../../../domain/session';
import { ScoreboardButton } from '../ScoreboardButton';
import { ChangePitcherDialog } from './ChangePitcherDialog';

interface ChangePitcherButtonProps {
    session: Session;
}

export function ChangePitcherButton({ session }: ChangePitcherButtonProps) {
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    return (
        <>
            <ScoreboardButton text="Change pitcher" onPress={() => setIsDialogOpen(true)} testID="change-pitcher" />
            {isDialogOpen && <ChangePitcherDialog session={session} onClose={() => setIsDialogOpen(false)} />}
        </>
    );
}
