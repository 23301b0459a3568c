import { Tabs } from 'expo-router/js-tabs';
import { startTransition, useEffect, useState } from 'react';
import { TABS } from '../../domain/appState';
import { saveLastTab } from '../../state/appState/appStateThunks';
import { useAppDispatch } from '../../state/hooks';
import { TabBar } from './TabBar';

const PRELOAD_DELAY_MS = 1000;

export function TabsLayout() {
    const dispatch = useAppDispatch();
    const [isLazy, setIsLazy] = useState(true);

    // Mounts the other tabs once the first is up, in a transition that any tap interrupts.
    useEffect(() => {
        const timer = setTimeout(() => startTransition(() => setIsLazy(false)), PRELOAD_DELAY_MS);
        return () => clearTimeout(timer);
    }, []);

    return (
        <Tabs
            screenOptions={{ headerShown: false, lazy: isLazy }}
            tabBar={({ state, navigation }) => (
                <TabBar focusedTab={state.routes[state.index]?.name} onSelect={navigation.navigate} />
            )}
        >
            {TABS.map((tab) => (
                // Focus, not press: Android's back button and the app's own navigation also change the tab.
                <Tabs.Screen key={tab} name={tab} listeners={{ focus: () => void dispatch(saveLastTab(tab)) }} />
            ))}
        </Tabs>
    );
}
