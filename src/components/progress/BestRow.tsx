import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Chip } from '@/components/shared/Chip';
import { Touchable } from '@/components/shared/Touchable';
import { colors, iconSizes, spacing } from '@/constants/theme';
import type { BestEntry } from '@/domain/progress/bestEntries';
import { BEST_DISTANCE_KM } from '@/domain/runs/bestEfforts';
import { useTextContext } from '@/hooks/useTextContext';
import { useToday } from '@/hooks/useToday';

export function BestRow({ best }: { best: BestEntry }): ReactElement {
  return best.kind === 'set' ? <SetBestRow best={best} /> : <UnsetBestRow best={best} />;
}

function SetBestRow({ best }: { best: Extract<BestEntry, { kind: 'set' }> }): ReactElement {
  const { t, formatter } = useTextContext();
  const navigation = useNavigation();
  const { distance, durationSec, isNew, isAveragePace, runId } = best;
  const name = t(`progress.bests.distances.${distance}`);
  const time = formatter.formatElapsedTime(durationSec);
  const date = formatter.formatDate(best.date, 'dayMonthYear');
  const pace = formatter.formatPace(durationSec / BEST_DISTANCE_KM[distance]);
  const newLabel = isNew && t('progress.bests.new');
  const averagePaceLabel = isAveragePace && t('progress.bests.averagePace');

  return (
    <Touchable
      aria-label={[name, time, date, newLabel, averagePaceLabel].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('RunDetail', { runId })}
      style={styles.row}
    >
      <View style={styles.flexible}>
        <View style={styles.line}>
          <AppText variant="strong">{name}</AppText>
          {newLabel && <Chip label={newLabel} color={colors.accent} />}
          <AppText variant="figure" style={styles.time}>
            {time}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="caption" style={styles.flexible}>
            {[date, averagePaceLabel].filter(Boolean).join(' · ')}
          </AppText>
          <AppText variant="mono" color={colors.muted}>
            {pace}
            {formatter.paceUnitLabel}
          </AppText>
        </View>
      </View>
      <ChevronRight color={colors.muted} size={iconSizes.sm} />
    </Touchable>
  );
}

function UnsetBestRow({ best }: { best: Exclude<BestEntry, { kind: 'set' }> }): ReactElement {
  const { t, formatter } = useTextContext();
  const today = useToday();

  function describeStatus(): string {
    if (best.kind === 'unset') return t('progress.bests.unset');
    if (best.raceDate === today) return t('progress.bests.raceToday');
    const date = formatter.formatDate(best.raceDate, 'dayLongMonth');
    return t('progress.bests.awaitingRace', { date });
  }

  return (
    <View accessible style={[styles.row, styles.unsetRow]}>
      <AppText variant="strong" color={colors.secondary}>
        {t(`progress.bests.distances.${best.distance}`)}
      </AppText>
      <AppText variant="bodySmall" color={best.kind === 'unset' ? colors.muted : colors.accent}>
        {describeStatus()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  unsetRow: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'space-between' },
  flexible: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  time: { marginLeft: 'auto' },
});
