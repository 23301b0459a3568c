import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSinglePress } from '../../hooks/useSinglePress';
import { navigateBack } from '../../navigation';
import { createThemedStyles, SIZE, SPACE, useColors } from '../../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenProps {
    title: string;
    /** A pushed screen has a back button, and no tab bar to keep it clear of the home indicator. */
    isPushed?: boolean;
    headerEnd?: ReactNode;
    children: ReactNode;
}

export function Screen({ title, isPushed, headerEnd, children }: ScreenProps) {
    const styles = useStyles();
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const handleBack = useSinglePress(navigateBack);
    const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };

    return (
        <View style={styles.fill}>
            <View style={[styles.header, sideInsets, { paddingTop: insets.top, minHeight: SIZE.header + insets.top }]}>
                {isPushed && (
                    <IconButton
                        icon="arrow-left"
                        label="Back"
                        color={colors.onFill}
                        onPress={handleBack}
                        style={styles.back}
                        testID="back"
                    />
                )}
                <AppText
                    variant="title"
                    role="heading"
                    color={colors.onFill}
                    fitsBox
                    style={[styles.title, isPushed && styles.pushedTitle]}
                >
                    {title}
                </AppText>
                <View style={styles.headerEnd}>{headerEnd}</View>
            </View>
            <View style={[styles.fill, sideInsets, isPushed && { paddingBottom: insets.bottom }]}>{children}</View>
        </View>
    );
}

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        fill: { flex: 1, backgroundColor: colors.background },
        header: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.header },
        back: { marginLeft: SPACE.xs },
        title: { flex: 1, marginLeft: SPACE.lg },
        pushedTitle: { marginLeft: SPACE.sm },
        headerEnd: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, marginHorizontal: SPACE.sm },
    })
);
