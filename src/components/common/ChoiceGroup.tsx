import { StyleSheet, View } from 'react-native';
import { createThemedStyles, RADIUS, SPACE, useColors } from '../../styles/theme';
import { AppText } from './AppText';
import { Field } from './Field';
import { Touchable } from './Touchable';

/** About how many characters of equal pills fit across a small phone at the normal size. */
const MAX_ROW_CHARACTERS = 30;

export interface Choice<Value> {
    value: Value;
    text: string;
    testID?: string;
}

interface ChoiceGroupProps<Value> {
    label: string;
    choices: readonly Choice<Value>[];
    value: NoInfer<Value> | null;
    onChange: (value: NoInfer<Value>) => void;
    hint?: string;
    hidesLabel?: boolean;
    /** Divides one row equally instead of wrapping. */
    fillsRow?: boolean;
}

export function ChoiceGroup<Value>({ label, choices, value, onChange, hint, hidesLabel, fillsRow }: ChoiceGroupProps<Value>) {
    const styles = useStyles();
    const colors = useColors();
    const isCrowded = fillsRow && choices.some(({ text }) => text.length * choices.length > MAX_ROW_CHARACTERS);
    const group = (
        <View role="radiogroup" aria-label={label} style={[styles.group, !fillsRow && styles.wrap]}>
            {choices.map((choice) => {
                const isSelected = choice.value === value;
                return (
                    <Touchable
                        key={String(choice.value)}
                        role="radio"
                        aria-checked={isSelected}

                        onPress={() => onChange(choice.value)}
                        style={[styles.pill, fillsRow && styles.equalPill, isSelected && styles.selectedPill]}
                        testID={choice.testID}
                    >
                        <AppText
                            variant={isCrowded ? 'smallLabel' : 'label'}
                            color={isSelected ? colors.onPrimary : colors.primary}
                            fitsBox={fillsRow}
                        >
                            {choice.text}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
    if (hidesLabel) return group;
    return (
        <Field label={label} hint={hint}>
            {group}
        </Field>
    );
}

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        group: { flexDirection: 'row', gap: SPACE.sm },
        wrap: { flexWrap: 'wrap' },
        pill: {
            maxWidth: '100%',
            alignItems: 'center',
            justifyContent: 'center',
            paddingHorizontal: SPACE.lg,
            borderRadius: RADIUS.pill,
            borderWidth: 1,
            borderColor: colors.outline,
            backgroundColor: colors.surface,
        },
        equalPill: { flex: 1, paddingHorizontal: SPACE.xs },
        selectedPill: { backgroundColor: colors.primary, borderColor: colors.primary },
    })
);
