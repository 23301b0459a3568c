import { StyleSheet, View } from 'react-native';
import type { Pitcher } from '../../domain/pitcher';
import type { Session } from '../../domain/session';
import { useIsTablet } from '../../hooks/useIsTablet';
import { SPACE } from '../../styles/theme';
import { Fill, Row } from '../common';
import { CallButtons } from './game/CallButtons';
import { EndInningButton } from './game/EndInningButton';
import { LastPitchRow } from './LastPitchRow';
import { LiveSessionEffects } from './LiveSessionEffects';
import { LiveStatistics } from './LiveStatistics';
import { Pad } from './Pad';
import { Scoreboard } from './Scoreboard';
import { StrikeToggle } from './StrikeToggle';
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
            <LiveSessionEffects /> <Scoreboard pitcher={pitcher} session={session} />
            <View style={[styles.body, isTablet && styles.tabletBody]}>
                {isTablet && <LiveStatistics />}
                <View style={styles.controls}>
                    <LastPitchRow session={session} />
                    <TypeButtons />
                    <Pad />
                    <Row>
                        <StrikeToggle />
                        {session.tracksCount && <EndInningButton />}
                    </Row>
                    {session.tracksCount && <CallButtons />}
                </View>
            </View>
        </Fill>
    );
}

const styles = StyleSheet.create({
    body: { flex: 1, flexDirection: 'row', paddingVertical: 6, paddingHorizontal: SPACE.sm },
    tabletBody: { paddingVertical: SPACE.lg, paddingHorizontal: SPACE.lg },
    controls: { flex: 1, gap: 6 },
});
