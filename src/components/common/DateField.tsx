import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';
import { formatDate, parseIsoDate, toIsoDate, type IsoDate } from '../../domain/calendar';
import { createThemedStyles, RADIUS, SIZE, SPACE, useColors } from '../../styles/theme';
import { AppDialog } from './AppDialog';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Field } from './Field';
import { Touchable } from './Touchable';

registerTranslation('en', en);

interface DateFieldProps {
    value: IsoDate;
    onChange: (date: IsoDate) => void;
}

export function DateField({ value, onChange }: DateFieldProps) {
    const styles = useStyles();
    const colors = useColors();
    const [isOpen, setIsOpen] = useState(false);

    function openCalendar() {
        Keyboard.dismiss();
        setIsOpen(true);
    }

    function handleChange({ date }: { date: Date | undefined }) {
        if (date) onChange(toIsoDate(date));
        setIsOpen(false);
    }

    return (
        <Field label="Date">
            <Touchable aria-label={`Date, ${formatDate(value)}`} onPress={openCalendar} style={styles.input} testID="date-field">
                <AppText>{formatDate(value)}</AppText>
                <AppIcon name="calendar-outline" color={colors.primary} />
            </Touchable>
            {isOpen && (
                <AppDialog title="Choose a date" onCancel={() => setIsOpen(false)} hasOwnScrolling>
                    <View style={styles.calendar}>
                        <Calendar
                            locale="en"
                            mode="single"
                            date={parseIsoDate(value)}
                            startYear={2000}
                            endYear={2100}
                            onChange={handleChange}
                        />
                    </View>
                </AppDialog>
            )}
        </Field>
    );
}

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        input: {
            minHeight: SIZE.mainButton,
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'space-between',
            paddingHorizontal: SPACE.lg,
            borderRadius: RADIUS.panel,
            borderWidth: 1,
            borderColor: colors.fieldOutline,
            backgroundColor: colors.surface,
        },
        calendar: { height: 420, flexShrink: 1 },
    })
);
