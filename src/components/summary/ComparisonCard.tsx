import { View } from 'react-native';
import { useAppDispatch } from '../../state/hooks';
import { sessionOpened } from '../../state/review/reviewSlice';
import { Card, OutingRow } from '../common';
import type { ReviewProps } from '../review';

export function ComparisonCard({ review }: ReviewProps) {
    const dispatch = useAppDispatch();
    return (
        <Card title="Recent sessions">
            <View>
                {review.history.map((outing) => (
                    <OutingRow
                        key={outing.session.id}
                        outing={outing}
                        isShown={outing === review.outing}
                        onPress={() => dispatch(sessionOpened(outing.session.id))}
                        testID="compare-row"
                    />
                ))}
            </View>
        </Card>
    );
}
