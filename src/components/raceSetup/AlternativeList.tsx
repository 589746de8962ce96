import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../shared/AppText';
import { ListSection } from '../shared/ListSection';
import { Touchable } from '../shared/Touchable';
import { MiniCurve } from './MiniCurve';
import { colors, iconSizes, spacing } from '@/constants/theme';
import type { PlanAlternative } from '@/domain/raceSetup/projectPlan';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

interface AlternativeListProps {
  alternatives: readonly PlanAlternative[];
  onSelect: (alternative: PlanAlternative) => void;
}

export function AlternativeList({
  alternatives,
  onSelect,
}: AlternativeListProps): ReactElement | null {
  const { t } = useTranslation();
  if (alternatives.length === 0) return null;
  return (
    <ListSection title={t('raceSetup.alternatives.title')}>
      {alternatives.map((alternative) => (
        <AlternativeRow
          key={alternative.kind}
          alternative={alternative}
          onPress={() => onSelect(alternative)}
        />
      ))}
    </ListSection>
  );
}

function AlternativeRow({
  alternative,
  onPress,
}: {
  alternative: PlanAlternative;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isNarrow = useIsNarrowScreen();
  const { kind, projection } = alternative;
  const color = projection.isUnderprepared ? colors.warning : colors.accent;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {!isNarrow && <MiniCurve weeks={projection.weeks} width={52} height={32} color={color} />}
      <View style={styles.texts}>
        <AppText variant="strong">
          {t(`raceSetup.alternatives.${kind}`, {
            distance: t(`raceSetup.distances.${projection.distance}`),
            date: formatter.formatDate(projection.raceDate, 'dayMonthYear'),
          })}
        </AppText>
        <AppText variant="caption">
          {t('raceSetup.alternatives.summary', {
            weeks: t('raceSetup.weekCount', { count: projection.weeks.length }),
            peak: formatter.formatDistance(projection.peakWeekKm, 0),
          })}
        </AppText>
        <AppText variant="captionStrong" color={color}>
          {t(
            projection.isUnderprepared
              ? 'raceSetup.alternatives.stillShort'
              : 'raceSetup.alternatives.sufficient',
            {
              longest: formatter.formatDistance(projection.longestRunKm),
            },
          )}
        </AppText>
      </View>
      <ChevronRight color={colors.muted} size={iconSizes.md} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
