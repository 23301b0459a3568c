import type { ErrorBoundaryProps } from 'expo-router';
import { EmptyState, Screen } from '../common';
import { AppFrame } from './AppFrame';
import { HideSplashScreen } from './HideSplashScreen';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
    return (
        <AppFrame>
            <HideSplashScreen />
            <Screen title="Mittmark">
                <EmptyState
                    icon="alert-circle-outline"
                    title="Something went wrong"
                    message="Your data is safe. Every pitch was saved the moment you tapped it."
                    action={{ text: 'Try again', onPress: retry, testID: 'retry' }}
                />
            </Screen>
        </AppFrame>
    );
}
