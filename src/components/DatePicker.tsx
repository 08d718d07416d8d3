import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { addCalendarDays, type CalendarDate } from '@/lib/calendarDate';
import { formatDate } from '@/lib/formatDate';
import { getRegion } from '@/lib/locale';
import { useToday } from '@/services/ClockProvider';
import { useLocale } from '@/services/ServicesContext';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SUNDAY_FIRST_REGIONS = new Set('US CA MX BR JP KR IN IL PH ZA HK TW SG'.split(' '));
const ANY_SUNDAY = '2023-01-01';
const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function getFirstWeekday(locale: string): number {
  return SUNDAY_FIRST_REGIONS.has(getRegion(locale)) ? 0 : 1;
}

interface MonthHeaderProps {
  /** The library's XDate for a day of the visible month. */
  month: { toString(format: string): string };
  addMonth(monthCount: number): void;
}

function MonthHeader({ month, addMonth }: MonthHeaderProps): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => addMonth(-1)}
          isPlain
        />
        <Text accessibilityRole="header" variant="cardTitle" isCentered style={styles.fill}>
          {formatDate(month.toString('yyyy-MM-dd'), locale, 'month')}
        </Text>
        <IconButton icon="chevron-right" label="Next month" onPress={() => addMonth(1)} isPlain />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAY_INDEXES.map((index) => (
          <Text key={index} variant="badge" color="textMuted" isCentered style={styles.fill}>
            {formatDate(
              addCalendarDays(ANY_SUNDAY, getFirstWeekday(locale) + index),
              locale,
              'weekdayInitial',
            )}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface DayProps {
  date?: { dateString: CalendarDate; day: number };
  marking?: { selected?: boolean; disabled?: boolean };
  state?: string;
  onPress?(date: never): void;
}

function Day({ date, marking, state, onPress }: DayProps): ReactElement | null {
  const styles = useStyles();
  const locale = useLocale();
  const today = useToday();
  if (!date) return null;
  const isSelected = marking?.selected ?? false;
  const isDisabled = state === 'disabled' || marking?.disabled;
  return (
    <Touchable
      role="button"
      label={formatDate(date.dateString, locale, 'long')}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress?.(date as never)}
      style={[styles.day, isDisabled && styles.disabledDay]}
    >
      <View
        style={[
          styles.dayCircle,
          date.dateString === today && styles.today,
          isSelected && styles.selectedDay,
        ]}
      >
        <Text
          variant="bodyMedium"
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.5}
        >
          {date.day}
        </Text>
      </View>
    </Touchable>
  );
}

interface DatePickerProps {
  value: CalendarDate | null;
  /** Selects the month shown first. */
  initialDate: CalendarDate;
  minDate: CalendarDate;
  maxDate: CalendarDate;
  onChange(date: CalendarDate): void;
}

export function DatePicker({ value, onChange, ...range }: DatePickerProps): ReactElement {
  const today = useToday();
  // The library never gives today the `disabled` state, even outside the range.
  const todayMarking = { [today]: { disabled: today < range.minDate || today > range.maxDate } };
  const valueMarking = value === null ? {} : { [value]: { selected: true } };
  return (
    <Calendar
      {...range}
      firstDay={getFirstWeekday(useLocale())}
      markedDates={{ ...todayMarking, ...valueMarking }}
      onDayPress={(day) => onChange(day.dateString)}
      customHeader={MonthHeader}
      dayComponent={Day}
      hideExtraDays
      theme={CALENDAR_THEME}
      style={useStyles().calendar}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  calendar: {
    paddingLeft: spacing.xs,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  // Seven columns share the width, which is under 48 dp each on a narrow phone.
  day: { minWidth: 0, alignSelf: 'stretch', alignItems: 'center' },
  disabledDay: { opacity: 0.3 },
  dayCircle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  today: { borderWidth: 1.5, borderColor: colors.primary },
  selectedDay: { backgroundColor: colors.primary },
}));
