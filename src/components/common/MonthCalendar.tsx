import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
    addMonths,
    formatDate,
    formatMonth,
    getDayOfMonth,
    listMonthWeeks,
    WEEKDAY_NAMES,
    type IsoDate,
} from '../../domain/calendar';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useToday } from '../../hooks/useToday';
import { createThemedStyles, RADIUS, SIZE, SPACE, useColors } from '../../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface MonthCalendarProps {
    value: IsoDate;
    onSelect: (date: IsoDate) => void;
}

/** react-native-paper-dates is not used: its month controls are under 44 points and its icons have no labels. */
export function MonthCalendar({ value, onSelect }: MonthCalendarProps) {
    const styles = useStyles();
    const colors = useColors();
    const today = useToday();
    const [month, setMonth] = useState(value);
    useAnnouncement(formatMonth(month));

    function renderDay(date: IsoDate | null, index: number) {
        if (!date) return <View key={index} style={styles.day} />;
        const isSelected = date === value;
        return (
            <Touchable
                key={date}
                role="radio"
                // Pitches dated in the future would not count toward rest.
                disabled={date > today}
                aria-checked={isSelected}
                aria-label={formatDate(date)}
                onPress={() => onSelect(date)}
                style={[styles.day, isSelected && styles.selectedDay]}
                testID={`day-${getDayOfMonth(date)}`}
            >
                <AppText color={isSelected ? colors.onPrimary : colors.text} fitsBox>
                    {getDayOfMonth(date)}
                </AppText>
            </Touchable>
        );
    }

    return (
        <View style={styles.calendar}>
            <View style={styles.week}>
                <IconButton
                    icon="chevron-left"
                    label="Previous month"
                    onPress={() => setMonth(addMonths(month, -1))}
                    testID="previous-month"
                />
                <AppText variant="label" aria-live="polite" isCentered fitsBox style={styles.fill}>
                    {formatMonth(month)}
                </AppText>
                <IconButton
                    icon="chevron-right"
                    label="Next month"
                    onPress={() => setMonth(addMonths(month, 1))}
                    testID="next-month"
                />
            </View>
            <View style={styles.week} aria-hidden>
                {WEEKDAY_NAMES.map((name) => (
                    <AppText key={name} variant="caption" isMuted isCentered fitsBox style={styles.fill}>
                        {name}
                    </AppText>
                ))}
            </View>
            {listMonthWeeks(month).map((week, index) => (
                <View key={index} style={styles.week}>
                    {week.map(renderDay)}
                </View>
            ))}
        </View>
    );
}

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        // Extends over the dialog's padding, so that seven touch targets fit a small phone.
        calendar: { marginHorizontal: -SPACE.lg },
        week: { flexDirection: 'row', alignItems: 'center' },
        fill: { flex: 1 },
        day: { flex: 1, height: SIZE.touchTarget, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
        selectedDay: { backgroundColor: colors.primary },
    })
);
