import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, useColors } from '../../styles/theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Fill } from './Row';
import { Touchable } from './Touchable';

interface OptionRowProps {
    title: string;
    isSelected: boolean;
    onSelect: () => void;
    /** Shown beneath the title. */
    children: ReactNode;
    testID: string;
}

export function OptionRow({ title, isSelected, onSelect, children, testID }: OptionRowProps) {
    const colors = useColors();
    return (
        <Touchable role="radio" aria-checked={isSelected} onPress={onSelect} style={styles.row} testID={testID}>
            <AppIcon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={colors.primary} />
            <Fill style={styles.content}>
                <AppText variant="label">{title}</AppText>
                {children}
            </Fill>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: 6 },
    content: { gap: 2 },
});
