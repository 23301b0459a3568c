import { useState, type ReactNode } from 'react';
import { SetModalCountContext } from '../../hooks/useModalFocus';
import { Fill } from '../common';

interface ModalFocusProviderProps {
    children: ReactNode;
}

/** A Paper dialog is modal for VoiceOver only. Without this, TalkBack could reach the pad behind it. */
export function ModalFocusProvider({ children }: ModalFocusProviderProps) {
    const [modalCount, setModalCount] = useState(0);
    return (
        <Fill collapsable={false} importantForAccessibility={modalCount > 0 ? 'no-hide-descendants' : 'auto'}>
            <SetModalCountContext value={setModalCount}>{children}</SetModalCountContext>
        </Fill>
    );
}
