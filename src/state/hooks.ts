import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppDispatch, AppStore, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Selects once, on mount. A form uses it to keep showing a record while it closes after deleting that record. */
export function useInitialSelector<Value>(selector: (state: RootState) => Value): Value {
    const { getState } = useAppStore();
    const [value] = useState(() => selector(getState()));
    return value;
}
