import { setYear } from 'date-fns/setYear';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRange } from '@/domain/collections';
import { formatDate } from '@/domain/format';
import {
  addLocalDays,
  DAYS_PER_WEEK,
  listWeekDates,
  type LocalDate,
  parseLocalDate,
  toLocalDate,
} from '@/domain/local-date';
import { addLocalMonths, getMonthStart } from '@/domain/local-month';
import { colors, maxFontScales, radii, sizes, spacing } from '@/theme';

import { AppText } from '../app-text';
import { OptionGrid } from '../dialog/option-grid';
import { PeriodSwitcher } from '../period-switcher';
import { Touchable } from '../touchable';

const WEEK_INDEXES = createRange(0, 5);
const SELECTABLE_YEAR_COUNT = 48;

export type CalendarProps = {
  value: LocalDate;
  maxDate: LocalDate;
  onChange: (date: LocalDate) => void;
};

export function Calendar({ value, maxDate, onChange }: CalendarProps): ReactNode {
  const [monthStart, setMonthStart] = useState(getMonthStart(value));
  const [isChoosingYear, setIsChoosingYear] = useState(false);
  const month = parseLocalDate(monthStart);
  const lastMonthStart = getMonthStart(maxDate);
  const lastYear = parseLocalDate(maxDate).getFullYear();

  function showMonth(date: Date): void {
    const requestedMonthStart = toLocalDate(date);
    setMonthStart(requestedMonthStart < lastMonthStart ? requestedMonthStart : lastMonthStart);
    setIsChoosingYear(false);
  }

  function renderDay(date: LocalDate): ReactNode {
    if (getMonthStart(date) !== monthStart) {
      return <View key={date} style={styles.day} />;
    }
    const isSelected = date === value;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={formatDate(date, 'EEEE d MMMM yyyy')}
        disabled={date > maxDate}
        onPress={() => onChange(date)}
        style={[styles.day, isSelected && styles.selectedDay]}
      >
        <AppText
          variant="row"
          color={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={maxFontScales.panel}
        >
          {formatDate(date, 'd')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.calendar}>
      <PeriodSwitcher
        label={formatDate(monthStart, 'MMMM yyyy')}
        unit="month"
        previous={addLocalMonths(monthStart, -1)}
        next={monthStart < lastMonthStart ? addLocalMonths(monthStart, 1) : null}
        onChange={(date) => showMonth(parseLocalDate(date))}
        onOpenPicker={() => setIsChoosingYear(!isChoosingYear)}
      />
      {isChoosingYear ? (
        <OptionGrid
          options={createRange(lastYear - SELECTABLE_YEAR_COUNT + 1, lastYear).reverse()}
          value={month.getFullYear()}
          formatOption={String}
          onChange={(year) => showMonth(setYear(month, year))}
        />
      ) : (
        <View>
          <View aria-hidden style={styles.week}>
            {listWeekDates(monthStart).map((date) => (
              <AppText key={date} variant="section" isCentered style={styles.weekday}>
                {formatDate(date, 'EEEEE')}
              </AppText>
            ))}
          </View>
          {WEEK_INDEXES.map((weekIndex) => (
            <View key={weekIndex} style={styles.week}>
              {listWeekDates(addLocalDays(monthStart, weekIndex * DAYS_PER_WEEK)).map(renderDay)}
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: spacing.lg },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: spacing.sm },
  day: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  selectedDay: { backgroundColor: colors.accent },
});
