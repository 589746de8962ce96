import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChangeList } from '../reshape/ChangeList';
import { ListSection } from '../shared/ListSection';
import { Stat } from '../shared/Stat';
import { StatRow } from '../shared/StatRow';
import { spacing } from '@/constants/theme';
import type { PlanDiff } from '@/domain/plan/types';
import type { PlanProjection } from '@/domain/raceSetup/projectPlan';
import { useSavedProjection } from '@/hooks/useSavedProjection';
import { useTextContext } from '@/hooks/useTextContext';
import type { TextContext } from '@/i18n/describeWorkout';

interface EditChangesProps {
  projection: PlanProjection;
  diff: PlanDiff;
}

interface Change {
  label: string;
  before: string;
  after: string;
}

/** Compares the saved plan with the edited one. Renders nothing while they are equal. */
export const EditChanges = memo(function EditChanges({
  projection,
  diff,
}: EditChangesProps): ReactElement | null {
  const text = useTextContext();
  const savedProjection = useSavedProjection();
  const changes = savedProjection ? compareProjections(savedProjection, projection, text) : [];
  if (changes.length + diff.sessions.length + diff.weeks.length === 0) return null;

  return (
    <ListSection
      title={text.t('raceSetup.changes.title')}
      footer={text.t('raceSetup.changes.footer')}
    >
      <View style={styles.changes}>
        <StatRow>
          {changes.map(({ label, before, after }) => (
            <Stat
              key={label}
              label={label}
              value={after}
              caption={text.t('raceSetup.changes.was', { before })}
            />
          ))}
        </StatRow>
        <ChangeList diff={diff} />
      </View>
    </ListSection>
  );
});

function compareProjections(
  before: PlanProjection,
  after: PlanProjection,
  { t, formatter }: TextContext,
): Change[] {
  const createChange = (
    label: string,
    describe: (projection: PlanProjection) => string,
  ): Change => ({
    label,
    before: describe(before),
    after: describe(after),
  });
  return [
    createChange(t('raceSetup.changes.length'), ({ weeks }) =>
      t('raceSetup.weekCount', { count: weeks.length }),
    ),
    createChange(t('raceSetup.projection.peakWeek'), ({ peakWeekKm }) =>
      formatter.formatDistance(peakWeekKm, 0),
    ),
    createChange(t('raceSetup.projection.longestRun'), ({ longestRunKm }) =>
      formatter.formatDistance(longestRunKm),
    ),
  ].filter((change) => change.before !== change.after);
}

const styles = StyleSheet.create({
  changes: { gap: spacing.md, paddingTop: spacing.md },
});
