import { useAppSelector } from '../../state/hooks';
import { selectCurrentPitcher } from '../../state/pitchers/pitcherSelectors';
import { selectActiveSession } from '../../state/sessions/sessionSelectors';
import { Screen } from '../common';
import { IdleState } from './IdleState';
import { LiveSession } from './LiveSession';

export function PlayScreen() {
    const pitcher = useAppSelector(selectCurrentPitcher);
    const session = useAppSelector(selectActiveSession);

    if (pitcher && session?.pitcherId === pitcher.id) return <LiveSession pitcher={pitcher} session={session} />;
    return (
        <Screen title="Play Ball">
            <IdleState />
        </Screen>
    );
}
