import { Fragment } from 'react';
import { PITCHER_LIMIT_MESSAGE, type Pitcher } from '../../domain/pitcher';
import { useAppSelector } from '../../state/hooks';
import { selectCurrentPitcher, selectIsAtPitcherLimit } from '../../state/pitchers/pitcherSelectors';
import { ActionButton, AppText, ScrollColumn, type ActionButtonProps } from '../common';
import { PitcherDetail } from './PitcherDetail';
import { PitcherRow } from './PitcherRow';

interface PitcherListProps {
    pitchers: readonly Pitcher[];
    addAction: ActionButtonProps;
}

export function PitcherList({ pitchers, addAction }: PitcherListProps) {
    const currentPitcher = useAppSelector(selectCurrentPitcher);
    const isAtLimit = useAppSelector(selectIsAtPitcherLimit);

    return (
        <ScrollColumn>
            {pitchers.map((pitcher) => (
                <Fragment key={pitcher.id}>
                    <PitcherRow pitcher={pitcher} isCurrent={pitcher === currentPitcher} />
                    {pitcher === currentPitcher && <PitcherDetail pitcher={pitcher} />}
                </Fragment>
            ))}
            <ActionButton {...addAction} mode="outlined" isDisabled={isAtLimit} />
            {isAtLimit && (
                <AppText isMuted isCentered>
                    {PITCHER_LIMIT_MESSAGE}
                </AppText>
            )}
        </ScrollColumn>
    );
}
