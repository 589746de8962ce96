import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChangeList } from '@/components/reshape/ChangeList';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { spacing } from '@/constants/theme';
import type { DatedPlanDiff } from '@/db/planChangeQueries';
import { useTextContext } from '@/hooks/useTextContext';
import { useToday } from '@/hooks/useToday';

export function ChangeDayCard({ madeOn, diff }: DatedPlanDiff): ReactElement {
  const { t, formatter } = useTextContext();
  const today = useToday();
  return (
    <Card style={styles.card}>
      <AppText variant="strong" role="heading">
        {madeOn === today ? t('common.today') : formatter.formatDate(madeOn, 'weekdayDayMonth')}
      </AppText>
      <ChangeList diff={diff} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
});
