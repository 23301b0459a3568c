import { useNavigation } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { useAppStore } from '../state/hooks';
import type { RootState } from '../state/store';

/**
 * Like `useAppSelector`, but neither selects nor re-renders while the screen is hidden, since tabs stay mounted.
 * `selector` must return the same value for the same state.
 */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
    const store = useAppStore();
    const navigation = useNavigation();

    const subscribe = useCallback(
        (onChange: () => void) => {
            const removeFocusListener = navigation.addListener('focus', onChange);
            const removeStoreListener = store.subscribe(() => {
                if (navigation.isFocused()) onChange();
            });
            return () => {
                removeFocusListener();
                removeStoreListener();
            };
        },
        [store, navigation]
    );
    return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
