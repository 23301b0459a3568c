import { createContext, useEffect, type Dispatch, type SetStateAction } from 'react';
import { useRequiredContext } from './useRequiredContext';

export const SetModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hides the screens from TalkBack while the calling component is mounted. */
export function useModalFocus(): void {
    const setModalCount = useRequiredContext(SetModalCountContext, 'SetModalCountContext');
    useEffect(() => {
        setModalCount((count) => count + 1);
        return () => setModalCount((count) => count - 1);
    }, [setModalCount]);
}
