import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../shared/AppText';
import { FieldLabel } from '../shared/FieldLabel';
import { FieldMessage } from '../shared/FieldMessage';
import { SegmentedControl } from '../shared/SegmentedControl';
import { Touchable } from '../shared/Touchable';
import type { RaceFields } from './useRaceFields';
import { colors, MIN_TOUCH_SIZE, radii, spacing, withAlpha } from '@/constants/theme';
import { WEEKDAYS_FROM_MONDAY, type Weekday } from '@/domain/calendar/localDate';
import { isBeginner, MIN_RUN_DAY_COUNT, recommendRunDayCount } from '@/domain/plan/runDays';
import { getWeeklyKm, resolveRunDays } from '@/domain/raceSetup/parseRaceForm';
import { playSelectionHaptic } from '@/hooks/haptics';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

export function RunDaysEditor({ fields }: { fields: RaceFields }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isNarrow = useIsNarrowScreen();
  const { values, setValue } = fields;
  const runDays = resolveRunDays(values, formatter.unit);

  function toggleRunDay(weekday: Weekday): void {
    playSelectionHaptic();
    const nextRunDays = WEEKDAYS_FROM_MONDAY.filter(
      (day) => runDays.includes(day) !== (day === weekday),
    );
    setValue('runDays', nextRunDays);
    if (!nextRunDays.includes(values.longRunDay))
      setValue('longRunDay', nextRunDays.at(-1) ?? weekday);
  }

  function getHint(): string {
    const weeklyKm = getWeeklyKm(values, formatter.unit);
    if (isBeginner({ source: 'selfReported', weeklyKm, longestRunKm: 0 }))
      return t('raceSetup.runDays.beginner');
    if (runDays.length === MIN_RUN_DAY_COUNT) return t('raceSetup.runDays.threeDays');
    return t('raceSetup.runDays.recommended', { dayCount: recommendRunDayCount(weeklyKm) });
  }

  return (
    <>
      <View role="group" aria-label={t('raceSetup.runDays.title')} style={styles.days}>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => {
          const isRunDay = runDays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isRunDay}
              aria-label={formatter.formatWeekday(weekday, 'wide')}
              onPress={() => toggleRunDay(weekday)}
              style={[
                styles.day,
                isNarrow ? styles.dayInTwoRows : styles.dayInOneRow,
                isRunDay && styles.runDay,
              ]}
            >
              <AppText
                variant="chip"
                color={isRunDay ? colors.accent : colors.secondary}
                maxFontSizeMultiplier={1.3}
              >
                {formatter.formatWeekday(weekday, 'abbreviated')}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <FieldMessage error={fields.getError('runDays')} hint={getHint()} />
      <FieldLabel>{t('raceSetup.runDays.longRunDay')}</FieldLabel>
      <SegmentedControl
        label={t('raceSetup.runDays.longRunDay')}
        options={WEEKDAYS_FROM_MONDAY.filter(
          (weekday) => runDays.includes(weekday) || weekday === values.longRunDay,
        ).map((weekday) => ({
          value: weekday,
          label: formatter.formatWeekday(weekday, 'abbreviated'),
          accessibilityLabel: formatter.formatWeekday(weekday, 'wide'),
        }))}
        value={values.longRunDay}
        onChange={(weekday) => {
          // Otherwise the recommended days would rotate with the long run, under the runner's finger.
          setValue('runDays', runDays);
          setValue('longRunDay', weekday);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xs },
  day: {
    minHeight: MIN_TOUCH_SIZE + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  dayInOneRow: { flex: 1 },
  // Seven targets of `MIN_TOUCH_SIZE` do not fit across a narrow screen.
  dayInTwoRows: { width: '23.5%', minHeight: MIN_TOUCH_SIZE },
  runDay: { borderColor: colors.accent, backgroundColor: withAlpha(colors.accent, 0.14) },
});
