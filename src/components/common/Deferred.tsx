import { useDeferredValue, type ReactNode } from 'react';

interface DeferredProps {
    children: ReactNode;
}

/** Renders its children after the rest of the screen has been shown. For content below the fold. */
export function Deferred({ children }: DeferredProps) {
    return useDeferredValue(children, null);
}
