import { useRef } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { PITCHER_LIMIT_MESSAGE, type Pitcher } from '../../domain/pitcher';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { useIsTablet } from '../../hooks/useIsTablet';
import { setCurrentPitcher } from '../../state/appState/appStateThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectCurrentPitcher, selectIsAtPitcherLimit } from '../../state/pitchers/pitcherSelectors';
import { SPACE } from '../../styles/theme';
import { WorkloadCard } from '../armCare';
import { ActionButton, AppText, Columns, type ActionButtonProps } from '../common';
import { NewSessionButton } from './NewSessionButton';
import { PitcherDetail } from './PitcherDetail';
import { PitcherRow } from './PitcherRow';

const VISIBLE_LIST_HEIGHT = 260;

interface PitcherListProps {
    pitchers: readonly Pitcher[];
    addAction: ActionButtonProps;
}

export function PitcherList({ pitchers, addAction }: PitcherListProps) {
    const currentPitcher = useAppSelector(selectCurrentPitcher);
    const isAtLimit = useAppSelector(selectIsAtPitcherLimit);
    const dispatch = useAppDispatch();
    const isTablet = useIsTablet();
    const isMotionReduced = useIsMotionReduced();
    const scrollRef = useRef<ScrollView>(null);
    const listHeight = useRef(0);

    function choosePitcher(pitcherId: string) {
        void dispatch(setCurrentPitcher(pitcherId));
        // On a phone the details are below the list, and off screen if it is long.
        const offset = listHeight.current - VISIBLE_LIST_HEIGHT;
        if (!isTablet && offset > 0) scrollRef.current?.scrollTo({ y: offset, animated: !isMotionReduced });
    }

    const list = (
        <View style={styles.list} onLayout={({ nativeEvent }) => (listHeight.current = nativeEvent.layout.height)}>
            {pitchers.map((pitcher) => (
                <PitcherRow
                    key={pitcher.id}
                    pitcher={pitcher}
                    isCurrent={pitcher === currentPitcher}
                    onPress={() => choosePitcher(pitcher.id)}
                />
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
            <Columns scrollRef={scrollRef} first={list} second={details} />
            {currentPitcher && <NewSessionButton pitcher={currentPitcher} />}
        </>
    );
}

const styles = StyleSheet.create({
    list: { gap: SPACE.sm },
});
