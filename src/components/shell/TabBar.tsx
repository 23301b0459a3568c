import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TABS, type Tab } from '../../domain/appState';
import { createThemedStyles, RADIUS, SPACE, useColors } from '../../styles/theme';
import { AppIcon, AppText, Touchable, type IconName } from '../common';

const TAB_ITEMS: Record<Tab, { title: string; icon: IconName }> = {
    pitchers: { title: 'Pitchers', icon: 'account-group' },
    play: { title: 'Play Ball', icon: 'baseball' },
    zone: { title: 'Zone', icon: 'view-grid' },
    summary: { title: 'Summary', icon: 'chart-bar' },
};

// iOS has no trait for the role "tab".
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabBarProps {
    focusedTab: string | undefined;
    onSelect: (tab: Tab) => void;
}

export function TabBar({ focusedTab, onSelect }: TabBarProps) {
    const styles = useStyles();
    const colors = useColors();
    const insets = useSafeAreaInsets();

    return (
        <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
            {TABS.map((tab) => {
                const { title, icon } = TAB_ITEMS[tab];
                const isFocused = tab === focusedTab;
                const color = isFocused ? colors.text : colors.mutedText;
                return (
                    <Touchable
                        key={tab}
                        role={TAB_ROLE}
                        aria-label={title}
                        aria-selected={isFocused}
                        onPress={() => onSelect(tab)}
                        style={styles.tab}
                        testID={`tab-${tab}`}
                    >
                        <View collapsable={false} style={[styles.icon, isFocused && styles.focusedIcon]}>
                            <AppIcon name={icon} color={color} size={22} />
                        </View>
                        <AppText variant="tiny" color={color} fitsBox>
                            {title}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        bar: {
            flexDirection: 'row',
            justifyContent: 'center',
            borderTopWidth: 1,
            borderColor: colors.divider,
            backgroundColor: colors.surface,
        },
        tab: { flex: 1, maxWidth: 160, height: 48, alignItems: 'center', justifyContent: 'center' },
        icon: { height: 26, justifyContent: 'center', paddingHorizontal: SPACE.lg, borderRadius: RADIUS.pill },
        focusedIcon: { backgroundColor: colors.strongTint },
    })
);
