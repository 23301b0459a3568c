import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, useColors } from '../../styles/theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Fill } from './Row';
import { Touchable } from './Touchable';

interface DisclosureProps {
    title: string;
    description: string;
    /** Mounted only while expanded. */
    children: ReactNode;
    testID: string;
}

export function Disclosure({ title, description, children, testID }: DisclosureProps) {
    const colors = useColors();
    const [isExpanded, setIsExpanded] = useState(false);
    return (
        <>
            <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.header} testID={testID}>
                <Fill>
                    <AppText variant="label">{title}</AppText>
                    <AppText variant="caption" isMuted>
                        {description}
                    </AppText>
                </Fill>
                <AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.primary} />
            </Touchable>
            {isExpanded && children}
        </>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
