import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { IconNote } from '@/components/session/IconNote';
import { RunStats } from '@/components/session/RunStats';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { CardHeader } from '@/components/shared/CardHeader';
import { HeroNumber } from '@/components/shared/HeroNumber';
import { colors } from '@/constants/theme';
import { useLastRun } from '@/hooks/useLastRun';
import { useTextContext } from '@/hooks/useTextContext';
import { useToday } from '@/hooks/useToday';
import { describeDay } from '@/i18n/describeSession';

export function LastRunCard(): ReactElement {
  const text = useTextContext();
  const { t, formatter } = text;
  const navigation = useNavigation();
  const today = useToday();
  const run = useLastRun();

  if (!run) {
    return (
      <Card>
        <IconNote
          icon={Footprints}
          color={colors.info}
          title={t('today.lastRun.emptyTitle')}
          message={t('today.lastRun.emptyMessage')}
        />
        <Button
          label={t('today.lastRun.add')}
          icon={Plus}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('RunForm')}
        />
      </Card>
    );
  }
  return (
    <Card tint={colors.info} onPress={() => navigation.navigate('RunDetail', { runId: run.id })}>
      <CardHeader title={t('today.lastRun.title')} detail={describeDay(run.date, today, text)} />
      <HeroNumber
        value={formatter.formatDistanceValue(run.distanceKm)}
        unit={formatter.unitLabel}
      />
      <RunStats run={run} />
    </Card>
  );
}
