import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChangeRow } from './ChangeRow';
import { AppText } from '@/components/shared/AppText';
import { colors, sessionColors, spacing } from '@/constants/theme';
import type { ChangeReason, PlanDiff, SessionChange, WeekChange } from '@/domain/plan/types';
import { groupChangesByReason } from '@/domain/today/groupChangesByReason';
import { useTextContext } from '@/hooks/useTextContext';
import { useToday } from '@/hooks/useToday';
import { describePrescription } from '@/i18n/describeSession';

/** Lists each changed session as before, after and why, then sums up the later weeks. */
export function ChangeList({ diff }: { diff: PlanDiff }): ReactElement {
  const [firstWeek, ...otherWeeks] = diff.weeks;
  return (
    <View>
      {groupChangesByReason(diff.sessions).map(({ reason, changes }) => (
        <ChangeGroup key={reason} reason={reason}>
          {changes.map((change) => (
            <SessionChangeRow key={change.date} change={change} />
          ))}
        </ChangeGroup>
      ))}
      {firstWeek && <WeekChanges firstWeek={firstWeek} otherWeekCount={otherWeeks.length} />}
    </View>
  );
}

interface ChangeGroupProps extends PropsWithChildren {
  reason: ChangeReason;
  note?: string;
}

function ChangeGroup({ reason, note, children }: ChangeGroupProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.group}>
      {children}
      <AppText variant="caption">{t(`changes.reasons.${reason}`)}</AppText>
      {note !== undefined && <AppText variant="caption">{note}</AppText>}
    </View>
  );
}

function SessionChangeRow({ change }: { change: SessionChange }): ReactElement {
  const text = useTextContext();
  const today = useToday();
  const { t, formatter } = text;
  const { date, reason } = change;
  const isSkipped = reason === 'skipped';
  return (
    <ChangeRow
      label={date === today ? t('common.today') : formatter.formatDate(date, 'weekdayDay')}
      before={describePrescription(change.before, text)}
      after={isSkipped ? t('today.statuses.skipped') : describePrescription(change.after, text)}
      afterColor={isSkipped ? colors.secondary : sessionColors[change.after.type]}
    />
  );
}

interface WeekChangesProps {
  firstWeek: WeekChange;
  otherWeekCount: number;
}

function WeekChanges({ firstWeek, otherWeekCount }: WeekChangesProps): ReactElement {
  const { t, formatter } = useTextContext();
  return (
    <ChangeGroup
      reason={firstWeek.reason}
      note={
        otherWeekCount > 0 ? t('today.changes.otherWeeks', { count: otherWeekCount }) : undefined
      }
    >
      <ChangeRow
        label={t('today.changes.week', { number: firstWeek.weekNumber })}
        before={formatter.formatDistance(firstWeek.beforeKm)}
        after={formatter.formatDistance(firstWeek.afterKm)}
      />
    </ChangeGroup>
  );
}

const styles = StyleSheet.create({
  group: {
    paddingTop: spacing.xs,
    paddingBottom: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
