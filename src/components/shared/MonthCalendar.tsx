import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { MONTHS_PER_YEAR, WEEKDAYS_FROM_MONDAY, type LocalDate } from '@/domain/calendar/localDate';
import { useFormatter } from '@/hooks/useFormatter';

import { AppText } from './AppText';
import { CalendarCell } from './CalendarCell';
import {
  addLocalMonths,
  clampDate,
  clampMonth,
  type DateBounds,
  getMonthStart,
  listMonthRows,
  MAX_WEEK_ROW_COUNT,
} from './calendarGrid';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

export interface MonthCalendarProps extends DateBounds {
  value: LocalDate | null;
  onChange: (date: LocalDate) => void;
  today: LocalDate;
  /** The month to open on while `value` is null. Defaults to `today`. */
  initialDate?: LocalDate;
}

type GridProps = MonthCalendarProps & { monthStart: LocalDate };

const WEEKDAY_ROW_HEIGHT = 28;

export function MonthCalendar(props: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [monthStart, setMonthStart] = useState(() =>
    clampMonth(props.value ?? props.initialDate ?? props.today, props),
  );
  const [isYearView, setIsYearView] = useState(false);
  const stepMonthCount = isYearView ? MONTHS_PER_YEAR : 1;
  const previousMonth = clampMonth(addLocalMonths(monthStart, -stepMonthCount), props);
  const nextMonth = clampMonth(addLocalMonths(monthStart, stepMonthCount), props);
  const formatTitle = (date: LocalDate): string =>
    isYearView ? date.slice(0, 4) : formatter.formatDate(date, 'monthYear');
  const title = formatTitle(monthStart);

  function openMonth(date: LocalDate): void {
    setMonthStart(date);
    setIsYearView(false);
  }

  return (
    <View>
      <View style={styles.row}>
        <Touchable
          aria-label={
            isYearView
              ? t('common.calendar.showDays', { year: title })
              : t('common.calendar.chooseMonth', { month: title })
          }
          onPress={() => setIsYearView(!isYearView)}
          style={styles.title}
        >
          <AppText variant="heading" maxFontSizeMultiplier={1.3} style={styles.titleText}>
            {title}
          </AppText>
          <View style={isYearView && styles.flipped}>
            <ChevronDown color={colors.accent} size={iconSizes.sm} />
          </View>
        </Touchable>
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          label={t(isYearView ? 'common.calendar.previousYear' : 'common.calendar.previousMonth')}
          isDisabled={formatTitle(previousMonth) === title}
          onPress={() => setMonthStart(previousMonth)}
        />
        <IconButton
          icon={ChevronRight}
          variant="plain"
          label={t(isYearView ? 'common.calendar.nextYear' : 'common.calendar.nextMonth')}
          isDisabled={formatTitle(nextMonth) === title}
          onPress={() => setMonthStart(nextMonth)}
        />
      </View>
      <View style={styles.grid}>
        {isYearView ? (
          <MonthGrid {...props} monthStart={monthStart} onChange={openMonth} />
        ) : (
          <DayGrid {...props} monthStart={monthStart} />
        )}
      </View>
    </View>
  );
}

function DayGrid({ monthStart, value, today, onChange, ...bounds }: GridProps): ReactElement {
  const formatter = useFormatter();
  return (
    <>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <AppText
            key={weekday}
            variant="label"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.cell}
          >
            {formatter.formatWeekday(weekday, 'abbreviated')}
          </AppText>
        ))}
      </View>
      {listMonthRows(monthStart).map((dates, rowIndex) => (
        <View key={rowIndex} style={[styles.row, styles.cell]}>
          {dates.map((date, columnIndex) =>
            date === null ? (
              <View key={columnIndex} style={styles.cell} />
            ) : (
              <CalendarCell
                key={columnIndex}
                text={formatter.formatDate(date, 'day')}
                accessibilityLabel={formatter.formatDate(date, 'full')}
                isSelected={date === value}
                isCurrent={date === today}
                isDisabled={clampDate(date, bounds) !== date}
                onPress={() => onChange(date)}
              />
            ),
          )}
        </View>
      ))}
    </>
  );
}

function MonthGrid({ monthStart, today, onChange, ...bounds }: GridProps): ReactElement {
  const formatter = useFormatter();
  const january = `${monthStart.slice(0, 4)}-01-01`;
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    addLocalMonths(january, index),
  );
  return (
    <View style={styles.months}>
      {months.map((month) => (
        <View key={month} style={styles.month}>
          <CalendarCell
            isWide
            text={formatter.formatDate(month, 'month')}
            accessibilityLabel={formatter.formatDate(month, 'monthYear')}
            isSelected={month === monthStart}
            isCurrent={month === getMonthStart(today)}
            isDisabled={clampMonth(month, bounds) !== month}
            onPress={() => onChange(month)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  title: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.sm,
  },
  titleText: { flexShrink: 1 },
  flipped: { transform: [{ rotate: '180deg' }] },
  // A constant height keeps the arrows under the finger from month to month.
  grid: { height: WEEKDAY_ROW_HEIGHT + MAX_WEEK_ROW_COUNT * MIN_TOUCH_SIZE },
  weekdays: { height: WEEKDAY_ROW_HEIGHT },
  months: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'space-evenly' },
  month: { width: '33.3%', flexDirection: 'row' },
});
