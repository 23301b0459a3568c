import { useIsFocused } from 'expo-router';
import { useAppSelector } from '../state/hooks';
import type { RootState } from '../state/store';

const treatAsEqual = () => true;

/** Like `useAppSelector`, but does not re-render while the screen is hidden. Tabs stay mounted after their first visit. */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
    return useAppSelector(selector, useIsFocused() ? Object.is : treatAsEqual);
}
