import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Pitcher } from '../../domain/pitcher';
import { useSinglePress } from '../../hooks/useSinglePress';
import { createThemedStyles, RADIUS, useColors } from '../../styles/theme';
import { AppIcon, AppText, Touchable, type IconName } from '../common';
import { usePitcherActions } from './usePitcherActions';

const ACTION_WIDTH = 80;

interface PitcherSwipeActionsProps {
    pitcher: Pitcher;
    children: ReactNode;
}

export function PitcherSwipeActions({ pitcher, children }: PitcherSwipeActionsProps) {
    const styles = useStyles();
    const colors = useColors();
    const { openEditForm, confirmDeletion } = usePitcherActions(pitcher);
    const swipeableRef = useRef<SwipeableMethods>(null);
    // The buttons exist only while revealed, so that a screen reader does not find them behind a closed row.
    const [isRevealed, setIsRevealed] = useState(false);

    function closeAndRun(action: () => unknown) {
        swipeableRef.current?.close();
        return action();
    }

    const renderActions = () => (
        <View style={styles.actions}>
            {isRevealed && (
                <>
                    <SwipeAction
                        text="Edit"
                        icon="pencil"
                        fill={colors.header}
                        onPress={() => closeAndRun(openEditForm)}
                        testID="swipe-edit"
                    />
                    <SwipeAction
                        text="Delete"
                        icon="delete"
                        fill={colors.ball}
                        onPress={() => closeAndRun(confirmDeletion)}
                        testID="swipe-delete"
                    />
                </>
            )}
        </View>
    );

    return (
        <ReanimatedSwipeable
            ref={swipeableRef}
            overshootRight={false}
            renderRightActions={renderActions}
            onSwipeableOpenStartDrag={() => setIsRevealed(true)}
            onSwipeableWillOpen={() => setIsRevealed(true)}
            onSwipeableClose={() => setIsRevealed(false)}
            containerStyle={styles.container}
            childrenContainerStyle={styles.content}
        >
            {children}
        </ReanimatedSwipeable>
    );
}

interface SwipeActionProps {
    text: string;
    icon: IconName;
    fill: string;
    onPress: () => unknown;
    testID: string;
}

function SwipeAction({ text, icon, fill, onPress, testID }: SwipeActionProps) {
    const styles = useStyles();
    const colors = useColors();
    const handlePress = useSinglePress(onPress);
    return (
        <Touchable onPress={handlePress} style={[styles.action, { backgroundColor: fill }]} testID={testID}>
            <AppIcon name={icon} color={colors.onFill} />
            <AppText variant="smallLabel" color={colors.onFill} fitsBox>
                {text}
            </AppText>
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        container: { borderRadius: RADIUS.card },
        content: { borderRadius: RADIUS.card, backgroundColor: colors.surface },
        actions: { width: ACTION_WIDTH * 2, flexDirection: 'row' },
        action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center' },
    })
);
