import { StyleSheet } from 'react-native';
import { describeOtherCounts } from '../../domain/outing';
import { listTotalFigures } from '../../domain/statistics/totals';
import { SCOREBOARD } from '../../styles/theme';
import { AppText, Row, ScoreboardFigure } from '../common';
import { SessionHeading, type ReviewProps } from '../review';

export function SummaryHeading({ review }: ReviewProps) {
    const { session, pitches } = review.outing;
    const otherCounts = describeOtherCounts(review);
    return (
        <SessionHeading review={review}>
            <Row style={styles.figures}>
                {listTotalFigures(pitches).map(({ id, label, value }) => (
                    <ScoreboardFigure key={id} label={label} value={value} isPercent={id === 'summary-strike-pct'} testID={id} />
                ))}
            </Row>
            {otherCounts !== '' && (
                <AppText variant="caption" color={SCOREBOARD.dimChalk}>
                    {otherCounts}
                </AppText>
            )}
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
