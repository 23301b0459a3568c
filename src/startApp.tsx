import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StoreProvider } from './components/shell';
import { ServicesContext } from './hooks/useServices';
import { runBestEffort } from './services/bestEffort';
import type { Services } from './services/services';

export function startApp(services: Services): void {
    runBestEffort(preventAutoHideAsync);
    const routes = require.context('../app');

    function App() {
        return (
            <ServicesContext value={services}>
                <StoreProvider>
                    <ExpoRoot context={routes} />
                </StoreProvider>
            </ServicesContext>
        );
    }

    registerRootComponent(App);
}
