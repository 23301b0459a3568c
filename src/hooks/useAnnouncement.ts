import { useEffect } from 'react';
import { runBestEffort } from '../services/bestEffort';
import { useServices } from './useServices';

/** Has the screen reader speak `text` when it appears or changes. On a phone, neither `role="alert"` nor `aria-live` on Text does. */
export function useAnnouncement(text: string | undefined): void {
    const { announceText } = useServices();
    useEffect(() => {
        if (text) runBestEffort(() => announceText(text));
    }, [text, announceText]);
}
