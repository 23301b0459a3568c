import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Pitcher } from '../../domain/pitcher';
import { describeSession, type Session } from '../../domain/session';
import { useEndSession } from '../../hooks/useEndSession';
import { selectRunningTotals } from '../../state/charting/chartingSelectors';
import { useAppSelector } from '../../state/hooks';
import { SCOREBOARD, SPACE } from '../../styles/theme';
import { AppText, Fill, Row, ScoreboardFigure } from '../common';
import { ChangePitcherButton } from './game/ChangePitcherButton';
import { CountButton } from './game/CountButton';
import { WorkloadLine } from './game/WorkloadLine';
import { ScoreboardButton } from './ScoreboardButton';

/** A longer name is set smaller and may take two lines. */
const MAX_SINGLE_LINE_NAME_LENGTH = 16;

interface ScoreboardProps {
    pitcher: Pitcher;
    session: Session;
}

export function Scoreboard({ pitcher, session }: ScoreboardProps) {
    const insets = useSafeAreaInsets();
    const endSession = useEndSession();
    const hasReliever = useAppSelector((state) => state.pitchers.length > 1);
    // Depends on the whole staff, so that a change of pitcher does not move the pad.
    const usesArmCare = useAppSelector((state) => state.pitchers.some(({ level }) => level !== null));
    const isLongName = pitcher.name.length > MAX_SINGLE_LINE_NAME_LENGTH;

    return (
        <View style={[styles.scoreboard, { paddingTop: insets.top }]}>
            <Row style={styles.titleRow}>
                <Fill>
                    <AppText
                        variant="heading"
                        role="heading"
                        color={SCOREBOARD.chalk}
                        fitsBox
                        // Android scales lineHeight without any cap, which would overflow the row.
                        allowFontScaling={!isLongName}
                        numberOfLines={isLongName ? 2 : 1}
                        style={isLongName && styles.longName}
                        testID="live-pitcher"
                    >
                        {pitcher.name}
                    </AppText>
                    <AppText variant="caption" color={SCOREBOARD.dimChalk} fitsBox testID="live-session-details">
                        {describeSession(session)}
                    </AppText>
                </Fill>
                {session.kind === 'game' && hasReliever && <ChangePitcherButton session={session} />}
                <ScoreboardButton text="End session" onPress={endSession} testID="end-session" />
            </Row>
            <Row style={styles.figureRow}>
                {session.tracksCount && <CountButton />}
                <RunningTotals />
            </Row>
            {usesArmCare && <WorkloadLine date={session.date} />}
        </View>
    );
}

function RunningTotals() {
    const { pitchCount, strikeCount, strikePercent } = useAppSelector(selectRunningTotals);
    return (
        <>
            <ScoreboardFigure label="Pitches" value={pitchCount} testID="total-pitches" />
            <ScoreboardFigure label="Strikes" value={strikeCount} testID="total-strikes" />
            <ScoreboardFigure label="Strike %" value={strikePercent} isPercent testID="total-strike-pct" />
        </>
    );
}

const styles = StyleSheet.create({
    scoreboard: { backgroundColor: SCOREBOARD.navy },
    titleRow: { height: 54, paddingLeft: SPACE.md, paddingRight: SPACE.sm },
    longName: { fontSize: 14, lineHeight: 16 },
    figureRow: { height: 52, alignItems: 'flex-start', gap: 0, paddingHorizontal: SPACE.sm },
});
