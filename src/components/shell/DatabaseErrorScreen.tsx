import { EmptyState, Screen } from '../common';

interface DatabaseErrorScreenProps {
    onRetry: () => Promise<void>;
}

export function DatabaseErrorScreen({ onRetry }: DatabaseErrorScreenProps) {
    return (
        <Screen title="Mittmark">
            <EmptyState
                icon="database-alert-outline"
                title="Your data could not be opened"
                message="Nothing has been changed or deleted."
                action={{ text: 'Try again', onPress: onRetry, testID: 'retry' }}
            />
        </Screen>
    );
}
