import { StyleSheet } from 'react-native';
import { useColors } from '../../styles/theme';
import { AppIcon, type IconName } from './AppIcon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
    icon: IconName;
    label: string;
    color?: string;
}

export function IconButton({ icon, label, color, style, ...touchableProps }: IconButtonProps) {
    const colors = useColors();
    return (
        <Touchable aria-label={label} {...touchableProps} style={[styles.button, style]}>
            <AppIcon name={icon} color={color ?? colors.primary} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center' },
});
