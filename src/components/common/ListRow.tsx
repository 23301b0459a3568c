import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSinglePress } from '../../hooks/useSinglePress';
import { createThemedStyles, RADIUS, SIZE, SPACE, useColors } from '../../styles/theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Fill } from './Row';
import { Touchable, type TouchableProps } from './Touchable';

interface RowContent {
    icon: IconName;
    title: string;
    description?: string;
    testID?: string;
}

interface ActionRowProps extends RowContent {
    onPress: () => unknown;
}

export function ActionRow({ onPress, ...content }: ActionRowProps) {
    const colors = useColors();
    const handlePress = useSinglePress(onPress);
    return <ListRow {...content} onPress={handlePress} accessory={<AppIcon name="chevron-right" color={colors.mutedText} />} />;
}

interface SwitchRowProps extends RowContent {
    value: boolean;
    onChange: (value: boolean) => void;
}

/** The whole row is the switch. Its track is only a drawing, because a native switch inside it would be a second control. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps) {
    const styles = useStyles();
    const track = (
        <View style={[styles.track, value && styles.trackOn]}>
            <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
    );
    return <ListRow {...content} role="switch" aria-checked={value} onPress={() => onChange(!value)} accessory={track} />;
}

function ListRow({
    icon,
    title,
    description,
    accessory,
    ...touchableProps
}: RowContent & TouchableProps & { accessory: ReactNode }) {
    const styles = useStyles();
    const colors = useColors();
    return (
        <Touchable {...touchableProps} style={styles.row}>
            <AppIcon name={icon} color={colors.primary} />
            <Fill>
                <AppText variant="label">{title}</AppText>
                {description !== undefined && (
                    <AppText variant="caption" isMuted>
                        {description}
                    </AppText>
                )}
            </Fill>
            {accessory}
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        row: { minHeight: SIZE.mainButton, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: 6 },
        track: {
            width: 52,
            height: 32,
            justifyContent: 'center',
            borderRadius: RADIUS.pill,
            borderWidth: 2,
            borderColor: colors.fieldOutline,
            backgroundColor: colors.tint,
        },
        trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
        thumb: { width: 16, height: 16, marginHorizontal: 6, borderRadius: RADIUS.pill, backgroundColor: colors.fieldOutline },
        thumbOn: { width: 24, height: 24, marginHorizontal: 2, backgroundColor: colors.onPrimary },
    })
);
