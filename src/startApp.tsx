import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ServicesContext } from './hooks/useServices';
import type { Services } from './services/services';

export function startApp(services: Services): void {
    const routes = require.context('../app');

    function App() {
        return (
            <ServicesContext value={services}>
                <ExpoRoot context={routes} />
            </ServicesContext>
        );
    }

    registerRootComponent(App);
}
