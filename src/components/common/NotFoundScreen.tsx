import { returnToTab } from '../../navigation';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function NotFoundScreen() {
    return (
        <Screen title="Mittmark" isPushed>
            <EmptyState
                icon="map-marker-question-outline"
                title="Nothing here"
                message="This page does not exist, or what it showed was deleted."
                action={{ text: 'Go to Pitchers', onPress: () => returnToTab('pitchers'), testID: 'leave-not-found' }}
            />
        </Screen>
    );
}
