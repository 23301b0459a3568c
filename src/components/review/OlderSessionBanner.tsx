import { StyleSheet } from 'react-native';
import type { Session } from '../../domain/session';
import { useAppDispatch } from '../../state/hooks';
import { reviewReset } from '../../state/review/reviewSlice';
import { createThemedStyles, SPACE, useColors } from '../../styles/theme';
import { AppIcon, AppText, Touchable } from '../common';

interface OlderSessionBannerProps {
    defaultSession: Session;
}

export function OlderSessionBanner({ defaultSession }: OlderSessionBannerProps) {
    const styles = useStyles();
    const { warningText } = useColors();
    const dispatch = useAppDispatch();
    return (
        <Touchable onPress={() => dispatch(reviewReset())} style={styles.banner} testID="back-to-current">
            <AppIcon name="arrow-left" color={warningText} size={20} />
            <AppText variant="label" color={warningText} style={styles.action}>
                {defaultSession.status === 'active' ? 'Back to current session' : 'Back to latest session'}
            </AppText>
            <AppText variant="caption" color={warningText}>
                Read-only
            </AppText>
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        banner: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACE.sm,
            paddingHorizontal: SPACE.lg,
            backgroundColor: colors.warningTint,
        },
        action: { flex: 1 },
    })
);
