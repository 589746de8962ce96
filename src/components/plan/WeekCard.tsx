import isEqual from 'fast-deep-equal';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SessionRow } from './SessionRow';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Touchable } from '@/components/shared/Touchable';
import { colors, iconSizes, spacing } from '@/constants/theme';
import type { LocalDate } from '@/domain/calendar/localDate';
import type { PaceGuide } from '@/domain/fitness/types';
import { sumSessionKm } from '@/domain/plan/planSelectors';
import type { Session, TrainingWeek } from '@/domain/plan/types';
import type { RunSummary } from '@/domain/runs/types';
import { sumRuns } from '@/domain/today/sumRuns';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';

interface WeekCardProps {
  week: TrainingWeek;
  sessions: Session[];
  /** The runs that complete one of `sessions`. */
  sessionRuns: RunSummary[];
  /** The distance run in the week, without the race. */
  runKm: number;
  paces: PaceGuide | null;
  isExpanded: boolean;
  onExpandedChange: (startDate: LocalDate, isExpanded: boolean) => void;
}

/** Compares its props by value, so that a change of the plan renders only the weeks that differ. */
export const WeekCard = memo(function WeekCard({
  week,
  sessions,
  sessionRuns,
  runKm,
  paces,
  isExpanded,
  onExpandedChange,
}: WeekCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { number, startDate, endDate } = week;
  const listedSessions = sessions.filter(
    ({ type, status, date }) => type !== 'rest' || status !== 'planned' || date === today,
  );
  const isCurrent = startDate <= today && today <= endDate;
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  const plannedDistance = formatter.formatDistance(sumSessionKm(sessions), 0);
  const details = [
    formatter.formatDateRange(startDate, endDate),
    number > 0 && (week.isStepBack ? t('plan.week.stepBack') : t(`plan.phases.${week.phase}`)),
    week.changeReason && t('plan.week.adjusted'),
  ];

  return (
    <Card tint={isCurrent ? colors.accent : undefined} hasGlow={false} style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => onExpandedChange(startDate, !isExpanded)}
        style={styles.header}
      >
        <View style={styles.titles}>
          <AppText variant="strong" color={isCurrent ? colors.accent : colors.text}>
            {number > 0 ? t('plan.week.numbered', { number }) : t('plan.week.leadIn')}
          </AppText>
          <AppText variant="caption">{details.filter(Boolean).join(' · ')}</AppText>
        </View>
        <AppText variant="mono">
          {startDate <= today
            ? `${formatter.formatDistanceValue(runKm, 0)} / ${plannedDistance}`
            : plannedDistance}
        </AppText>
        <Chevron color={colors.muted} size={iconSizes.sm} />
      </Touchable>
      {isExpanded && week.changeReason && (
        <AppText variant="caption" style={styles.reason}>
          {t(`changes.reasons.${week.changeReason}`)}
        </AppText>
      )}
      {isExpanded &&
        listedSessions.map((session) => (
          <SessionRow
            key={session.id}
            session={session}
            paces={paces}
            run={sumRuns(sessionRuns.filter(({ id }) => session.runIds.includes(id)))}
            isToday={session.date === today}
          />
        ))}
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xxs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 10 },
  titles: { flex: 1 },
  reason: { paddingBottom: spacing.md },
});
