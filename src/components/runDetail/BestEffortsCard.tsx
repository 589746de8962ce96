import Trophy from 'lucide-react-native/icons/trophy';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { CardHeader } from '@/components/shared/CardHeader';
import { Chip } from '@/components/shared/Chip';
import { Divider } from '@/components/shared/Divider';
import { colors, spacing } from '@/constants/theme';
import { useTextContext } from '@/hooks/useTextContext';
import type { RankedEffort } from '@/services/runs/readRunOverview';

interface BestEffortsCardProps {
  efforts: RankedEffort[];
  isExcluded: boolean;
}

export function BestEffortsCard({
  efforts,
  isExcluded,
}: BestEffortsCardProps): ReactElement | null {
  const { t } = useTextContext();
  if (efforts.length === 0) return null;
  return (
    <Card>
      <CardHeader title={t('runDetail.efforts.title')} />
      {efforts.map((effort) => (
        <Fragment key={effort.distance}>
          <Divider />
          <EffortRow effort={effort} />
        </Fragment>
      ))}
      {efforts.some(({ isAveragePace }) => isAveragePace) && (
        <AppText variant="caption">{t('runDetail.efforts.averagePace')}</AppText>
      )}
      {isExcluded && <AppText variant="caption">{t('runDetail.efforts.excluded')}</AppText>}
    </Card>
  );
}

function EffortRow({ effort }: { effort: RankedEffort }): ReactElement {
  const { t, formatter } = useTextContext();
  const { distance, durationSec, rank } = effort;
  const isBest = rank === 'first';
  return (
    <View accessible style={styles.row}>
      <View style={styles.name}>
        <AppText variant="strong">{t(`runDetail.efforts.distances.${distance}`)}</AppText>
        {rank && (
          <Chip
            label={t(`runDetail.efforts.ranks.${rank}`)}
            color={isBest ? colors.accent : undefined}
            icon={isBest ? Trophy : undefined}
          />
        )}
      </View>
      <AppText variant="figure">{formatter.formatElapsedTime(durationSec)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
