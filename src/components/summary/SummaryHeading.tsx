import { StyleSheet } from 'react-native';
import { computeTotals } from '../../domain/statistics/totals';
import { SCOREBOARD } from '../../styles/theme';
import { AppText, Row, ScoreboardFigure } from '../common';
import { SessionHeading, type ReviewProps } from '../review';

export function SummaryHeading({ review }: ReviewProps) {
    const { session, pitches } = review.outing;
    const { pitchCount, strikeCount, ballCount, strikePercent } = computeTotals(pitches);
    return (
        <SessionHeading review={review}>
            <Row style={styles.figures}>
                <ScoreboardFigure label="Pitches" value={pitchCount} testID="summary-pitches" />
                <ScoreboardFigure label="Strikes" value={strikeCount} testID="summary-strikes" />
                <ScoreboardFigure label="Balls" value={ballCount} testID="summary-balls" />
                <ScoreboardFigure label="Strike %" value={strikePercent} isPercent testID="summary-strike-pct" />
            </Row>
            {session.comment !== null && (
                <AppText variant="caption" color={SCOREBOARD.chalk} testID="summary-comment">
                    {session.comment}
                </AppText>
            )}
        </SessionHeading>
    );
}

const styles = StyleSheet.create({
    figures: { gap: 0 },
});
