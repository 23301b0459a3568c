import { router } from 'expo-router';
import { MAX_PITCHERS } from '../../domain/pitcher';
import { useAppSelector } from '../../state/hooks';
import { selectPitchers } from '../../state/pitchers/pitcherSelectors';
import { useColors } from '../../styles/theme';
import { AppText, EmptyState, IconButton, Screen, type ActionButtonProps } from '../common';
import { PitcherList } from './PitcherList';

const ADD_PITCHER: ActionButtonProps = {
    text: 'Add pitcher',
    icon: 'plus',
    onPress: () => router.push('/pitcher/new'),
    testID: 'add-pitcher',
};

export function PitchersScreen() {
    const colors = useColors();
    const pitchers = useAppSelector(selectPitchers);

    const headerEnd = (
        <>
            <AppText variant="label" color={colors.onFill} fitsBox testID="pitcher-count">
                {`${pitchers.length} of ${MAX_PITCHERS}`}
            </AppText>
            <IconButton
                icon="cog-outline"
                label="Settings"
                color={colors.onFill}
                onPress={() => router.navigate('/settings')}
                testID="open-settings"
            />
        </>
    );

    return (
        <Screen title="Pitchers" headerEnd={headerEnd}>
            {pitchers.length === 0 ? (
                <EmptyState
                    icon="account-plus-outline"
                    title="No pitchers yet"
                    message="Add one, then chart every pitch in one tap."
                    action={ADD_PITCHER}
                />
            ) : (
                <PitcherList pitchers={pitchers} addAction={ADD_PITCHER} />
            )}
        </Screen>
    );
}
