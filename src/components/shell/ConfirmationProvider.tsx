import { useCallback, useState, type ReactNode } from 'react';
import { ConfirmationContext, type ConfirmationRequest, type RequestConfirmation } from '../../hooks/useConfirmation';
import { ActionButton, AppDialog, AppText } from '../common';

interface PendingRequest extends ConfirmationRequest {
    resolve: (isConfirmed: boolean) => void;
}

interface ConfirmationProviderProps {
    children: ReactNode;
}

/** Shows requests one at a time, in order, so that every promise settles. */
export function ConfirmationProvider({ children }: ConfirmationProviderProps) {
    const [requests, setRequests] = useState<PendingRequest[]>([]);
    const [request] = requests;

    const requestConfirmation = useCallback<RequestConfirmation>(
        (newRequest) => new Promise((resolve) => setRequests((current) => [...current, { ...newRequest, resolve }])),
        []
    );

    function answerRequest(isConfirmed: boolean) {
        setRequests((current) => current.filter((other) => other !== request));
        request?.resolve(isConfirmed);
    }

    return (
        <ConfirmationContext value={requestConfirmation}>
            {children}
            {request && (
                <AppDialog
                    title={request.title}
                    ignoresOutsideTap={request.ignoresOutsideTap}
                    cancelText={request.cancelText}
                    onCancel={() => answerRequest(false)}
                    confirm={
                        request.confirmText === undefined
                            ? undefined
                            : {
                                  text: request.confirmText,
                                  isDestructive: request.isDestructive,
                                  onPress: () => answerRequest(true),
                              }
                    }
                >
                    <AppText testID="dialog-message">{request.message}</AppText>
                    {request.sideAction && <ActionButton mode="outlined" {...request.sideAction} />}
                </AppDialog>
            )}
        </ConfirmationContext>
    );
}
