import { router } from 'expo-router';
import { PAPER_SIZES, type Appearance, type Settings } from '../../domain/settings';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { updateSettings } from '../../state/settings/settingsThunks';
import { ActionRow, ChoiceGroup, Screen, ScrollColumn, SwitchRow, type Choice } from '../common';
import { PlanSettings } from '../plans';
import { BackupSettings } from './BackupSettings';
import { SettingsSection } from './SettingsSection';

const APPEARANCE_CHOICES: Choice<Appearance>[] = [
    { value: 'system', text: 'System', testID: 'appearance-system' },
    { value: 'light', text: 'Light', testID: 'appearance-light' },
    { value: 'dark', text: 'Dark', testID: 'appearance-dark' },
];

const PAPER_CHOICES = PAPER_SIZES.map((size) => ({ value: size, text: size, testID: `paper-${size}` }));

export function SettingsScreen() {
    const dispatch = useAppDispatch();
    const settings = useAppSelector((state) => state.settings);
    const saveSettings = (changes: Partial<Settings>) => dispatch(updateSettings(changes));

    return (
        <Screen title="Settings" isPushed>
            <ScrollColumn>
                <SettingsSection title="Appearance">
                    <ChoiceGroup
                        label="Appearance"
                        choices={APPEARANCE_CHOICES}
                        value={settings.appearance}
                        onChange={(appearance) => saveSettings({ appearance })}
                        hidesLabel
                        fillsRow
                    />
                </SettingsSection>
                <SettingsSection title="After each pitch">
                    <SwitchRow
                        icon="volume-high"
                        title="Sound"
                        description="Muted while the phone is on silent or vibrate"
                        value={settings.isSoundOn}
                        onChange={(isSoundOn) => saveSettings({ isSoundOn })}
                        testID="sound-setting"
                    />
                    <SwitchRow
                        icon="vibrate"
                        title="Haptics"
                        description="One pulse for a strike, two for a ball"
                        value={settings.isHapticsOn}
                        onChange={(isHapticsOn) => saveSettings({ isHapticsOn })}
                        testID="haptics-setting"
                    />
                </SettingsSection>
                <SettingsSection title="Bullpen plans">
                    <PlanSettings />
                </SettingsSection>
                <SettingsSection title="Your data">
                    <BackupSettings />
                </SettingsSection>
                <SettingsSection title="Paper for reports">
                    <ChoiceGroup
                        label="Paper for reports"
                        choices={PAPER_CHOICES}
                        value={settings.paperSize}
                        onChange={(paperSize) => saveSettings({ paperSize })}
                        hidesLabel
                        fillsRow
                    />
                </SettingsSection>
                <SettingsSection title="Help">
                    <ActionRow
                        icon="help-circle-outline"
                        title="How to chart"
                        onPress={() => router.push('/settings/help')}
                        testID="open-help"
                    />
                    <ActionRow
                        icon="information-outline"
                        title="About"
                        onPress={() => router.push('/settings/about')}
                        testID="open-about"
                    />
                </SettingsSection>
            </ScrollColumn>
        </Screen>
    );
}
