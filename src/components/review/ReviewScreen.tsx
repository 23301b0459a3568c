import type { ComponentType } from 'react';
import type { OutingReview } from '../../domain/outing';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { showTab } from '../../navigation';
import { selectShownReview } from '../../state/review/reviewSelectors';
import { EmptyState, Screen } from '../common';
import { OlderSessionBanner } from './OlderSessionBanner';

export interface ReviewProps {
    review: OutingReview;
}

interface ReviewScreenProps {
    title: string;
    emptyTitle?: string;
    Content: ComponentType<ReviewProps>;
}

/** The frame that Zone and Summary share. */
export function ReviewScreen({ title, emptyTitle, Content }: ReviewScreenProps) {
    const review = useFocusedSelector(selectShownReview);
    return (
        <Screen title={title}>
            {review && review.outing !== review.defaultOuting && (
                <OlderSessionBanner defaultSession={review.defaultOuting.session} />
            )}
            {review ? (
                <Content review={review} />
            ) : (
                <NoPitches title={emptyTitle} message="Chart a session, and it shows up here." />
            )}
        </Screen>
    );
}

export function NoPitches({ title = 'No pitches recorded yet', message }: { title?: string; message: string }) {
    return (
        <EmptyState
            icon="view-grid-outline"
            title={title}
            message={message}
            action={{ text: 'Go to Play Ball', onPress: () => showTab('play') }}
        />
    );
}
