import { Tabs } from 'expo-router/js-tabs';
import { TABS } from '../../domain/appState';
import { saveLastTab } from '../../state/appState/appStateThunks';
import { useAppDispatch } from '../../state/hooks';
import { TabBar } from './TabBar';

export function TabsLayout() {
    const dispatch = useAppDispatch();
    return (
        <Tabs
            screenOptions={{ headerShown: false }}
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
