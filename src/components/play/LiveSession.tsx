import { StyleSheet, View } from 'react-native';
import type { Pitcher } from '../../domain/pitcher';
import type { Session } from '../../domain/session';
import { useIsTablet } from '../../hooks/useIsTablet';
import { SPACE } from '../../styles/theme';
import { Fill } from '../common';
import { PlanRow } from './bullpen/PlanRow';
import { CallButtons } from './game/CallButtons';
import { LastPitchRow } from './LastPitchRow';
import { LiveSessionEffects } from './LiveSessionEffects';
import { LiveStatistics } from './LiveStatistics';
import { Pad } from './Pad';
import { Scoreboard } from './Scoreboard';
import { ToggleRow } from './ToggleRow';
import { TypeButtons } from './TypeButtons';

interface LiveSessionProps {
    pitcher: Pitcher;
    session: Session;
}

/** Each part selects its own state, so a pitch re-renders only what it changed. */
export function LiveSession({ pitcher, session }: LiveSessionProps) {
    const isTablet = useIsTablet();
    return (
        <Fill testID="live-session">
            <LiveSessionEffects />
            <Scoreboard pitcher={pitcher} session={session} />
            <View style={[styles.body, isTablet && styles.tabletBody]}>
                {isTablet && <LiveStatistics />}
                <View style={styles.controls}>
                    <LastPitchRow session={session} />
                    <TypeButtons labels={session.pitchLabels} />
                    <Pad />
                    <ToggleRow session={session} />
                    {session.plan && <PlanRow />}
                    {session.tracksCount && <CallButtons />}
                </View>
            </View>
        </Fill>
    );
}

const styles = StyleSheet.create({
    body: { flex: 1, flexDirection: 'row', paddingVertical: 5, paddingHorizontal: SPACE.sm },
    tabletBody: { paddingVertical: SPACE.lg, paddingHorizontal: SPACE.lg },
    controls: { flex: 1, gap: 5 },
});
