import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProjectionChart } from './ProjectionChart';
import { ProjectionStats } from './ProjectionStats';
import { ProjectionWarning } from './ProjectionWarning';
import { spacing } from '@/constants/theme';
import type { PlanProjection } from '@/domain/raceSetup/projectPlan';

export function ProjectionSummary({ projection }: { projection: PlanProjection }): ReactElement {
  return (
    <View style={styles.summary}>
      <ProjectionChart projection={projection} />
      <ProjectionStats projection={projection} />
      <ProjectionWarning projection={projection} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});
