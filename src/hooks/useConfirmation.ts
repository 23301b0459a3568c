import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface ConfirmationRequest {
    title: string;
    message: string;
    /** Without it, the dialog is a notice with one button. */
    confirmText?: string;
    cancelText?: string;
    isDestructive?: boolean;
    /** For a question that appears unasked, which a tap meant for the screen beneath must not answer. */
    ignoresOutsideTap?: boolean;
    /** An action that leaves the question open. */
    sideAction?: { text: string; onPress: () => unknown; testID: string };
}

/** Resolves to false on Cancel, on a tap outside the dialog and on Android's back button. */
export type RequestConfirmation = (request: ConfirmationRequest) => Promise<boolean>;

export const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function useConfirmation(): RequestConfirmation {
    return useRequiredContext(ConfirmationContext, 'ConfirmationContext');
}
