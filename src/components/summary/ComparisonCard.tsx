import { useCallback } from 'react';
import { View } from 'react-native';
import { useAppDispatch } from '../../state/hooks';
import { sessionOpened } from '../../state/review/reviewSlice';
import { Card, OutingRow } from '../common';
import type { ReviewProps } from '../review';

export function ComparisonCard({ review }: ReviewProps) {
    const dispatch = useAppDispatch();
    const openSession = useCallback((sessionId: string) => dispatch(sessionOpened(sessionId)), [dispatch]);
    return (
        <Card title="Recent sessions">
            <View>
                {review.history.map((outing) => (
                    <OutingRow
                        key={outing.session.id}
                        outing={outing}
                        isShown={outing === review.outing}
                        onOpen={openSession}
                        testID="compare-row"
                    />
                ))}
            </View>
        </Card>
    );
}
