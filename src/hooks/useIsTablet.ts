import { createContext, useContext } from 'react';

export const IsTabletContext = createContext(false);

export function useIsTablet(): boolean {
    return useContext(IsTabletContext);
}
