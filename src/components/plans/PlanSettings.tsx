import { router } from 'expo-router';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { updateSettings } from '../../state/settings/settingsThunks';
import { ActionRow, SwitchRow } from '../common';

export function PlanSettings() {
    const dispatch = useAppDispatch();
    const isSpeechOn = useAppSelector((state) => state.settings.isSpeechOn);
    return (
        <View>
            <SwitchRow
                icon="account-voice"
                title="Speak the next call"
                description="On Android this ignores silent mode"
                value={isSpeechOn}
                onChange={(isOn) => dispatch(updateSettings({ isSpeechOn: isOn }))}
                testID="speech-setting"
            />
            <ActionRow
                icon="clipboard-edit-outline"
                title="Make or edit plans"
                onPress={() => router.push('/plans')}
                testID="open-plans"
            />
        </View>
    );
}
