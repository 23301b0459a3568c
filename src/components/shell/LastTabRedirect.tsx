import { Redirect } from 'expo-router';
import { useAppSelector } from '../../state/hooks';

/** A cold start opens "/". */
export function LastTabRedirect() {
    const lastTab = useAppSelector((state) => state.appState.lastTab);
    return <Redirect href={`/${lastTab}`} />;
}
