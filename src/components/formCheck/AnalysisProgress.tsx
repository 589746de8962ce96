import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { RunnerFigure } from './RunnerFigure';
import { AppText } from '@/components/shared/AppText';
import { ProgressRing } from '@/components/shared/ProgressRing';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';

const RING_SIZE = 240;
const FIGURE_SIZE = 140;

export function AnalysisProgress({ progress }: { progress: number }): ReactElement {
  const { t } = useTranslation();
  const percent = useFormatter().formatPercent(progress * 100);
  return (
    <View style={styles.container}>
      <ProgressRing
        progress={progress}
        size={RING_SIZE}
        label={t('formCheck.analysis.progressLabel', { percent })}
      >
        <Svg width={FIGURE_SIZE} height={FIGURE_SIZE}>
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
  texts: { flexBasis: 320, flexShrink: 1, gap: spacing.sm },
});
