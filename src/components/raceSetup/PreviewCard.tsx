import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { CardHeader } from '../shared/CardHeader';
import { Chip } from '../shared/Chip';
import { Divider } from '../shared/Divider';
import { IconBadge } from '../shared/IconBadge';
import { sessionIcons } from '../shared/icons';
import { Stat } from '../shared/Stat';
import { ProjectionChart } from './ProjectionChart';
import { ProjectionStats } from './ProjectionStats';
import { colors, sessionColors, spacing } from '@/constants/theme';
import type { Session } from '@/domain/plan/types';
import { useFormatter } from '@/hooks/useFormatter';
import { describeAmount } from '@/i18n/describeSession';
import {
  describeFinishLabel,
  describeFinishRange,
  describeWorkoutName,
} from '@/i18n/describeWorkout';
import type { RacePreview } from '@/services/raceSetup/previewRaceSetup';

export const PreviewCard = memo(function PreviewCard({
  preview,
}: {
  preview: RacePreview;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { projection, finishRange, firstRun } = preview;
  const tint = projection.isUnderprepared ? colors.warning : colors.accent;
  const weekCount = t('raceSetup.weekCount', { count: projection.weeks.length });
  return (
    <Card tint={tint}>
      <CardHeader title={t('raceSetup.projection.title')}>
        <Chip
          label={
            projection.isRunWalk ? `${weekCount} · ${t('raceSetup.runWalk.title')}` : weekCount
          }
          color={tint}
        />
      </CardHeader>
      <ProjectionChart projection={projection} />
      <ProjectionStats projection={projection}>
        {finishRange && (
          <Stat
            label={describeFinishLabel(projection.isUnderprepared, t)}
            value={describeFinishRange(finishRange, formatter)}
          />
        )}
      </ProjectionStats>
      {firstRun && <FirstRun session={firstRun} />}
    </Card>
  );
});

function FirstRun({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <>
      <Divider />
      <View accessible style={styles.firstRun}>
        <IconBadge icon={sessionIcons[session.type]} color={sessionColors[session.type]} />
        <View style={styles.firstRunTexts}>
          <AppText variant="caption">
            {t('raceSetup.projection.firstWorkout', {
              date: formatter.formatDate(session.date, 'weekdayDayMonth'),
            })}
          </AppText>
          <AppText variant="strong">
            {describeWorkoutName(session.workout, { t, formatter })}
          </AppText>
        </View>
        <AppText variant="mono">{describeAmount(session, { t, formatter })}</AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  firstRun: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  firstRunTexts: { flex: 1 },
});
