import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { createThemedStyles, RADIUS, SIZE, SPACE, useColors } from '../../styles/theme';
import { AppIcon, AppText, Touchable, type IconName, type TouchableProps } from '../common';

interface PanelButtonProps extends TouchableProps {
    text: string;
    icon?: IconName;
    /** Shown before the text instead of an icon. */
    children?: ReactNode;
    isSelected?: boolean;
    /** A narrow button with its icon above its text. Otherwise buttons share their row equally. */
    isCompact?: boolean;
}

/** A Play Ball button. It has a fixed height, and every press counts, however quick. */
export function PanelButton({ text, icon, children, isSelected, isCompact, style, ...touchableProps }: PanelButtonProps) {
    const styles = useStyles();
    const colors = useColors();
    const color = isSelected ? colors.onSelected : colors.text;
    return (
        <Touchable
            android_disableSound
            {...touchableProps}
            style={[styles.button, isCompact ? styles.compact : styles.wide, isSelected && styles.selected, style]}
        >
            {children}
            {icon && <AppIcon name={icon} color={color} size={20} />}
            <AppText variant={isCompact ? 'tiny' : 'label'} color={color} fitsBox style={styles.text}>
                {text}
            </AppText>
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        button: {
            height: SIZE.touchTarget,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: RADIUS.panel,
            borderWidth: 1,
            borderColor: colors.outline,
            backgroundColor: colors.surface,
        },
        wide: { flex: 1, flexDirection: 'row', gap: 6, paddingHorizontal: SPACE.xs },
        compact: { width: 48 },
        selected: { backgroundColor: colors.selected, borderColor: colors.selected },
        text: { flexShrink: 1 },
    })
);
