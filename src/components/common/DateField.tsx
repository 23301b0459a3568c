import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatDate, type IsoDate } from '../../domain/calendar';
import { createThemedStyles, RADIUS, SIZE, SPACE, useColors } from '../../styles/theme';
import { AppDialog } from './AppDialog';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Field } from './Field';
import { MonthCalendar } from './MonthCalendar';
import { Touchable } from './Touchable';

interface DateFieldProps {
    value: IsoDate;
    onChange: (date: IsoDate) => void;
}

export function DateField({ value, onChange }: DateFieldProps) {
    const styles = useStyles();
    const colors = useColors();
    const [isOpen, setIsOpen] = useState(false);

    function selectDate(date: IsoDate) {
        onChange(date);
        setIsOpen(false);
    }

    return (
        <Field label="Date">
            <Touchable
                aria-label={`Date, ${formatDate(value)}`}
                onPress={() => setIsOpen(true)}
                style={styles.input}
                testID="date-field"
            >
                <AppText>{formatDate(value)}</AppText>
                <AppIcon name="calendar-outline" color={colors.primary} />
            </Touchable>
            {isOpen && (
                <AppDialog title="Choose a date" onCancel={() => setIsOpen(false)}>
                    <MonthCalendar value={value} onSelect={selectDate} />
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
    })
);
