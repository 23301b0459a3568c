import { StyleSheet, View } from 'react-native';
import { PITCHER_LIMIT_MESSAGE, type Pitcher } from '../../domain/pitcher';
import { useAppSelector } from '../../state/hooks';
import { selectCurrentPitcher, selectIsAtPitcherLimit } from '../../state/pitchers/pitcherSelectors';
import { SPACE } from '../../styles/theme';
import { WorkloadCard } from '../armCare';
import { ActionButton, AppText, Columns, type ActionButtonProps } from '../common';
import { NewSessionButton } from './NewSessionButton';
import { PitcherDetail } from './PitcherDetail';
import { PitcherRow } from './PitcherRow';

interface PitcherListProps {
    pitchers: readonly Pitcher[];
    addAction: ActionButtonProps;
}

export function PitcherList({ pitchers, addAction }: PitcherListProps) {
    const currentPitcher = useAppSelector(selectCurrentPitcher);
    const isAtLimit = useAppSelector(selectIsAtPitcherLimit);

    const list = (
        <View style={styles.list}>
            {pitchers.map((pitcher) => (
                <PitcherRow key={pitcher.id} pitcher={pitcher} isCurrent={pitcher === currentPitcher} />
            ))}
            <ActionButton {...addAction} mode="outlined" isDisabled={isAtLimit} />
            {isAtLimit && (
                <AppText variant="caption" isMuted isCentered>
                    {PITCHER_LIMIT_MESSAGE}
                </AppText>
            )}
        </View>
    );
    const details = currentPitcher && (
        <>
            <PitcherDetail pitcher={currentPitcher} />
            <WorkloadCard pitcher={currentPitcher} />
        </>
    );
    return (
        <>
            <Columns first={list} second={details} />
            {currentPitcher && <NewSessionButton pitcher={currentPitcher} />}
        </>
    );
}

const styles = StyleSheet.create({
    list: { gap: SPACE.sm },
});
