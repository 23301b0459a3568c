import { MaterialDesignIcons, type MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import { memo } from 'react';

export type IconName = MaterialDesignIconsIconName;

interface AppIconProps {
    name: IconName;
    color: string;
    size?: number;
}

/** Decorative: the control around it carries the accessible name. */
export const AppIcon = memo(function AppIcon({ name, color, size = 24 }: AppIconProps) {
    return <MaterialDesignIcons name={name} color={color} size={size} aria-hidden />;
});
