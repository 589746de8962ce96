import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../shared/AppText';
import { ListSection } from '../shared/ListSection';
import { colors, iconSizes, spacing } from '@/constants/theme';
import type { Prescription } from '@/domain/plan/types';
import type { PlanProjection } from '@/domain/raceSetup/projectPlan';
import { useFormatter } from '@/hooks/useFormatter';
import { useSavedProjection } from '@/hooks/useSavedProjection';
import { describeWorkoutName, type TextContext } from '@/i18n/describeWorkout';
import type { RacePreview } from '@/services/raceSetup/previewRaceSetup';

interface Change {
  title: string;
  before: string;
  after: string;
}

const MAX_SESSION_CHANGE_COUNT = 5;

/** Compares the saved plan with `preview`. Renders nothing while they are equal. */
export function EditChanges({ preview }: { preview: RacePreview }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const savedProjection = useSavedProjection();
  if (!savedProjection) return null;

  const text = { t, formatter };
  const changes = [
    ...compareProjections(savedProjection, preview.projection, text),
    ...preview.sessionChanges.slice(0, MAX_SESSION_CHANGE_COUNT).map(({ date, before, after }) => ({
      title: formatter.formatDate(date, 'weekdayDayMonth'),
      before: describePrescription(before, text),
      after: describePrescription(after, text),
    })),
  ].filter(({ before, after }) => before !== after);
  if (changes.length === 0) return null;

  return (
    <ListSection title={t('raceSetup.changes.title')} footer={t('raceSetup.changes.footer')}>
      {changes.map((change) => (
        <View
          key={change.title}
          accessible
          role="group"
          aria-label={t('raceSetup.changes.label', { ...change })}
          style={styles.row}
        >
          <AppText variant="caption">{change.title}</AppText>
          <View style={styles.values}>
            <AppText variant="bodySmall" color={colors.muted}>
              {change.before}
            </AppText>
            <ArrowRight color={colors.accent} size={iconSizes.sm} />
            <AppText variant="strong">{change.after}</AppText>
          </View>
        </View>
      ))}
    </ListSection>
  );
}

function compareProjections(
  before: PlanProjection,
  after: PlanProjection,
  { t, formatter }: TextContext,
): Change[] {
  const createChange = (
    title: string,
    describe: (projection: PlanProjection) => string,
  ): Change => ({
    title,
    before: describe(before),
    after: describe(after),
  });
  return [
    createChange(t('raceSetup.distance'), ({ distance }) => t(`raceSetup.distances.${distance}`)),
    createChange(t('raceSetup.changes.length'), ({ weeks }) =>
      t('raceSetup.weekCount', { count: weeks.length }),
    ),
    createChange(t('raceSetup.projection.peakWeek'), ({ peakWeekKm }) =>
      formatter.formatDistance(peakWeekKm, 0),
    ),
    createChange(t('raceSetup.projection.longestRun'), ({ longestRunKm }) =>
      formatter.formatDistance(longestRunKm),
    ),
  ];
}

function describePrescription(
  { type, targetKm, workout }: Prescription,
  text: TextContext,
): string {
  const name = describeWorkoutName(workout, text);
  return type === 'rest' ? name : `${name}, ${text.formatter.formatDistance(targetKm)}`;
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingVertical: spacing.md },
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
