import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { RunnerFigure } from './RunnerFigure';
import { AppText } from '@/components/shared/AppText';
import { ProgressRing } from '@/components/shared/ProgressRing';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';

const MAX_RING_SIZE = 240;
/** Leaves room for the footer in landscape. */
const MAX_RING_HEIGHT_SHARE = 0.6;
const FIGURE_SIZE = 140;

export function AnalysisProgress({ progress }: { progress: number }): ReactElement {
  const { t } = useTranslation();
  const percent = useFormatter().formatPercent(progress * 100);
  const ringSize = Math.min(MAX_RING_SIZE, useWindowDimensions().height * MAX_RING_HEIGHT_SHARE);
  const figureSize = (FIGURE_SIZE * ringSize) / MAX_RING_SIZE;
  return (
    <View style={styles.container}>
      <ProgressRing
        progress={progress}
        size={ringSize}
        label={t('formCheck.analysis.progressLabel', { percent })}
      >
        <Svg width={figureSize} height={figureSize} viewBox={`0 0 ${FIGURE_SIZE} ${FIGURE_SIZE}`}>
          <RunnerFigure pose="flight" x={74} groundY={134} />
        </Svg>
        <AppText variant="subtitle">{percent}</AppText>
      </ProgressRing>
      <View style={styles.texts}>
        <AppText variant="title" role="heading" align="center">
          {t('formCheck.analysis.title')}
        </AppText>
        <AppText align="center">{t('formCheck.analysis.message')}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The texts wrap below the ring in portrait, and fit beside it in landscape.
  container: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingTop: spacing.sm,
  },
  texts: { flexBasis: 300, flexShrink: 1, gap: spacing.sm },
});
