import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { HeroNumber } from '@/components/shared/HeroNumber';
import { colors } from '@/constants/theme';

import { useFormatter } from '@/hooks/useFormatter';
import { useManualRunParser } from '@/hooks/useManualRunParser';
import type { RunFormControl } from '@/hooks/useRunForm';
import { useToday } from '@/hooks/useToday';

const EMPTY_PACE = '0:00';

/** Shows the pace as the runner types, and how the typed duration was read. */
export function RunPaceCard({ control }: { control: RunFormControl }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const parseFields = useManualRunParser();
  const [distance, duration] = useWatch({ control, name: ['distance', 'duration'] });
  const result = parseFields({ date: today, startTime: '', distance, duration, avgHr: '' });
  const run = result.ok ? result.run : null;

  return (
    <Card tint={run ? colors.accent : undefined} style={styles.card}>
      <AppText variant="label">{t('runs.form.pace')}</AppText>
      <HeroNumber
        size="medium"
        value={run ? formatter.formatPace(run.durationSec / run.distanceKm) : EMPTY_PACE}
        unit={formatter.paceUnitLabel}
        color={run ? colors.text : colors.muted}
      />
      <AppText variant="bodySmall">
        {run
          ? t('runs.form.paceDetail', {
              distance: formatter.formatDistance(run.distanceKm, 2),
              duration: formatter.formatElapsedTime(run.durationSec),
            })
          : t('runs.form.paceHint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
});
