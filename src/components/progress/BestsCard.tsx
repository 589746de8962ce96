import { Fragment, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { CardHeader } from '@/components/shared/CardHeader';
import { Divider } from '@/components/shared/Divider';
import { spacing } from '@/constants/theme';
import type { BestEntry } from '@/domain/progress/bestEntries';

import { BestRow } from './BestRow';

export const BestsCard = memo(function BestsCard({ bests }: { bests: BestEntry[] }): ReactElement {
  const { t } = useTranslation();
  const hasAveragePaceBest = bests.some((best) => best.kind === 'set' && best.isAveragePace);
  return (
    <Card style={styles.card}>
      <CardHeader title={t('progress.bests.title')} />
      <View>
        {bests.map((best) => (
          <Fragment key={best.distance}>
            <Divider />
            <BestRow best={best} />
          </Fragment>
        ))}
        {hasAveragePaceBest && (
          <AppText variant="caption" style={styles.note}>
            {t('progress.bests.averagePaceNote')}
          </AppText>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  note: { marginBottom: spacing.md },
});
