import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { HeroNumber } from '@/components/shared/HeroNumber';
import { Stat } from '@/components/shared/Stat';
import { StatRow } from '@/components/shared/StatRow';
import { spacing } from '@/constants/theme';
import { computePace } from '@/domain/runs/splits';
import type { Run } from '@/domain/runs/types';
import { useAppServices } from '@/hooks/useAppServices';
import { useTextContext } from '@/hooks/useTextContext';
import { useToday } from '@/hooks/useToday';

export function RunHero({ run }: { run: Run }): ReactElement {
  const { t, formatter } = useTextContext();
  const { storeName } = useAppServices().health;
  const isThisYear = useToday().startsWith(run.date.slice(0, 4));
  const { distanceKm, durationSec, avgHr, cadence, isEstimate } = run;
  const hasDistance = distanceKm > 0;
  const time = formatter.formatElapsedTime(durationSec);
  const manualSource = isEstimate ? t('runs.row.estimate') : t('runDetail.manualSource');
  const eyebrowParts = [
    formatter.formatDate(run.date, isThisYear ? 'weekdayDayMonth' : 'dayMonthYear'),
    run.hasStartTime && formatter.formatTimeOfDay(run.start, run.utcOffsetMin),
    run.source === 'manual' ? manualSource : t(`runs.health.stores.${storeName}`),
  ];
  const stats = [
    hasDistance &&
      (isEstimate
        ? { label: t('today.stats.about'), value: formatter.formatDuration(durationSec) }
        : { label: t('today.stats.time'), value: time }),
    hasDistance &&
      !isEstimate && {
        label: t('today.stats.pace', { unit: formatter.paceUnitLabel }),
        value: formatter.formatPace(computePace(run)),
      },
    avgHr !== null && { label: t('runDetail.stats.heartRate'), value: String(avgHr) },
    cadence !== null && { label: t('runDetail.stats.cadence'), value: String(cadence) },
  ].flatMap((stat) => stat || []);

  return (
    <View style={styles.hero}>
      <AppText variant="label">{eyebrowParts.filter(Boolean).join(' · ')}</AppText>
      {hasDistance ? (
        <HeroNumber
          value={formatter.formatDistanceValue(distanceKm, 2, 1)}
          unit={formatter.unitLabel}
        />
      ) : (
        <HeroNumber value={time} />
      )}
      <View style={stats.length <= 2 && styles.narrowStats}>
        <StatRow>
          {stats.map((stat) => (
            <Stat key={stat.label} {...stat} />
          ))}
        </StatRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs, paddingBottom: spacing.xs },
  // Two figures would otherwise sit at opposite edges of the screen.
  narrowStats: { alignSelf: 'flex-start', minWidth: 160 },
});
