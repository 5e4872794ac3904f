import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {format} from 'date-fns/format';
import {isSameDay} from 'date-fns/isSameDay';
import {isSameMonth} from 'date-fns/isSameMonth';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';
import {startOfMonth} from 'date-fns/startOfMonth';
import chunk from 'lodash/chunk.js';
import times from 'lodash/times.js';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {View} from 'react-native';
import {BottomSheet, IconButton, Row, SelectField, Text, Touchable} from 'app/components';
import {createThemedStyles, RADII, TARGET_SIZE} from 'app/theme';

const DAYS_PER_WEEK = 7;

/** Every month gets this many rows, so that the arrows stay under the thumb. */
const WEEK_COUNT = 6;

function MonthGrid({month, date, maxDate, onSelect}) {
    const styles = useStyles();
    const weeks = chunk(
        times(WEEK_COUNT * DAYS_PER_WEEK, (index) => addDays(startOfISOWeek(month), index)),
        DAYS_PER_WEEK,
    );

    function renderDay(day, index) {
        if (!isSameMonth(day, month)) {
            return <View key={index} style={styles.day} />;
        }
        const isSelected = isSameDay(day, date);
        const plainColor = day > maxDate ? 'textTertiary' : 'textPrimary';
        return (
            <Touchable
                key={index}
                role="radio"
                aria-checked={isSelected}
                aria-label={format(day, 'd MMMM yyyy')}
                disabled={day > maxDate}
                onPress={() => onSelect(day)}
                style={[styles.day, isSelected && styles.selected]}>
                <Text variant="number" color={isSelected ? 'onActionFill' : plainColor}>
                    {day.getDate()}
                </Text>
            </Touchable>
        );
    }

    return (
        <View>
            <Row gap={0}>
                {weeks[0].map((day, index) => (
                    <Text key={index} variant="overline" color="textTertiary" align="center" style={styles.fill}>
                        {format(day, 'EEEEEE')}
                    </Text>
                ))}
            </Row>
            {weeks.map((week, index) => (
                <Row key={index} gap={0}>
                    {week.map(renderDay)}
                </Row>
            ))}
        </View>
    );
}

/**
 * A day up to `maxDate`, chosen from a calendar. `onChange` receives the local start of that day.
 *
 * @param {{label: string, date: Date, maxDate: Date, onChange: (date: Date) => void}} props
 */
export function DateField({label, date, maxDate, onChange}) {
    const styles = useStyles();
    const [month, setMonth] = useState(null);

    function selectDay(day) {
        setMonth(null);
        onChange(day);
    }

    return (
        <>
            <SelectField
                label={label}
                valueText={format(date, 'd MMM yyyy')}
                trailingIcon={Calendar}
                onPress={() => setMonth(startOfMonth(date))}
            />
            {month && (
                <BottomSheet title={label} onClose={() => setMonth(null)}>
                    <Row>
                        <IconButton
                            icon={ChevronLeft}
                            tone="neutral"
                            accessibilityLabel="Previous month"
                            onPress={() => setMonth(addMonths(month, -1))}
                        />
                        <Text variant="heading" align="center" style={styles.fill}>
                            {format(month, 'MMMM yyyy')}
                        </Text>
                        <IconButton
                            icon={ChevronRight}
                            tone="neutral"
                            accessibilityLabel="Next month"
                            isDisabled={isSameMonth(month, maxDate)}
                            onPress={() => setMonth(addMonths(month, 1))}
                        />
                    </Row>
                    <MonthGrid month={month} date={date} maxDate={maxDate} onSelect={selectDay} />
                </BottomSheet>
            )}
        </>
    );
}

const useStyles = createThemedStyles((colors) => ({
    fill: {flex: 1},
    day: {flex: 1, minHeight: TARGET_SIZE, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.field},
    selected: {backgroundColor: colors.actionFill},
}));
