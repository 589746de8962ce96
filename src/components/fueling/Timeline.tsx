import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimelineRow, type TimelineAxis } from './TimelineRow';
import { AppText } from '@/components/shared/AppText';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { headerStyles } from '@/components/shared/headerStyles';
import { spacing } from '@/constants/theme';
import { useTextContext } from '@/hooks/useTextContext';
import { describeTimeline } from '@/i18n/describeFueling';
import type { Fueling } from '@/services/fueling/readFueling';

export function Timeline({ fueling }: { fueling: Fueling }): ReactElement {
  const text = useTextContext();
  const { t } = text;
  const [axis, setAxis] = useState<TimelineAxis>('time');
  const { fuelPlan, race } = fueling;
  return (
    <View>
      {fuelPlan.stops.length > 0 && (
        <View style={[headerStyles.section, styles.header]}>
          <AppText variant="heading" role="heading">
            {t('fueling.plan.timeline')}
          </AppText>
          <View style={styles.control}>
            <SegmentedControl
              label={t('fueling.plan.axis')}
              options={[
                { value: 'time', label: t('fueling.plan.byTime') },
                { value: 'distance', label: t('fueling.plan.byDistance') },
              ]}
              value={axis}
              onChange={setAxis}
            />
          </View>
        </View>
      )}
      <View role="list">
        {describeTimeline(fuelPlan, race, text).map((entry) => (
          <TimelineRow key={entry.time} entry={entry} axis={axis} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.xs, paddingLeft: spacing.xs },
  control: { minWidth: 168 },
});
