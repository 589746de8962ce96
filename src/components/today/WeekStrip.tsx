import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WeekDay } from './WeekDay';
import { Card } from '@/components/shared/Card';
import { CardHeader } from '@/components/shared/CardHeader';
import { spacing } from '@/constants/theme';
import { sumSessionKm } from '@/domain/plan/planSelectors';
import type { PlanDayState } from '@/domain/today/types';
import { useTextContext } from '@/hooks/useTextContext';

export function WeekStrip({ day }: { day: PlanDayState }): ReactElement {
  const { t, formatter } = useTextContext();
  const { weekSessions, weekRunKm } = day;
  const plannedDistance = formatter.formatDistance(sumSessionKm(weekSessions));
  return (
    <Card style={styles.card}>
      <CardHeader
        title={t('today.week.title')}
        detail={`${formatter.formatDistanceValue(weekRunKm)} / ${plannedDistance}`}
      />
      <View style={styles.days}>
        {weekSessions.map((session) => (
          <WeekDay key={session.id} session={session} isToday={session.id === day.session.id} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  days: { flexDirection: 'row', marginHorizontal: -spacing.sm },
});
