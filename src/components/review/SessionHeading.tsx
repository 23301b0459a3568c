import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeSession } from '../../domain/session';
import { RADIUS, SCOREBOARD, SPACE } from '../../styles/theme';
import { AppText, Fill, Row, Wordmark } from '../common';
import type { ReviewProps } from './ReviewScreen';

interface SessionHeadingProps extends ReviewProps {
    children?: ReactNode;
}

export function SessionHeading({ review: { pitcher, outing }, children }: SessionHeadingProps) {
    return (
        <View style={styles.heading}>
            <Row style={styles.titleRow}>
                <Fill>
                    <AppText variant="heading" role="heading" color={SCOREBOARD.chalk}>
                        {pitcher.name}
                    </AppText>
                    <AppText variant="caption" color={SCOREBOARD.dimChalk}>
                        {describeSession(outing.session)}
                    </AppText>
                </Fill>
                <Wordmark color={SCOREBOARD.chalk} />
            </Row>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: {
        gap: SPACE.sm,
        paddingHorizontal: SPACE.lg,
        paddingVertical: SPACE.md,
        borderRadius: RADIUS.card,
        borderWidth: 1,
        borderColor: SCOREBOARD.panel,
        backgroundColor: SCOREBOARD.navy,
    },
    titleRow: { alignItems: 'flex-start' },
});
