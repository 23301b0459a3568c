import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useConfirmation } from './useConfirmation';

/** Asks before the screen is left with unsaved changes, whether by button, gesture or Android's back. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
    const navigation = useNavigation();
    const requestConfirmation = useConfirmation();

    usePreventRemove(hasUnsavedChanges, async ({ data }) => {
        const isConfirmed = await requestConfirmation({
            title: 'Discard changes?',
            message: 'What you entered has not been saved.',
            cancelText: 'Keep editing',
            confirmText: 'Discard',
            isDestructive: true,
        });
        if (isConfirmed) navigation.dispatch(data.action);
    });
}
