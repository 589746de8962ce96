import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../shared/AppText';
import { ProgressRing } from '../shared/ProgressRing';
import { Touchable } from '../shared/Touchable';
import { colors, radii, spacing, withAlpha } from '@/constants/theme';
import { RACE_DISTANCE_KM, RACE_DISTANCES, type RaceDistance } from '@/domain/plan/race';
import { playSelectionHaptic } from '@/hooks/haptics';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

interface DistanceTilesProps {
  value: RaceDistance | null;
  onChange: (distance: RaceDistance) => void;
}

export function DistanceTiles({ value, onChange }: DistanceTilesProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isNarrow = useIsNarrowScreen();
  return (
    <View
      role="radiogroup"
      aria-label={t('raceSetup.distance')}
      style={[styles.row, isNarrow && styles.narrowRow]}
    >
      {RACE_DISTANCES.map((distance) => {
        const isSelected = distance === value;
        const distanceKm = RACE_DISTANCE_KM[distance];
        return (
          <Touchable
            key={distance}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`raceSetup.distances.${distance}`)}
            onPress={() => {
              playSelectionHaptic();
              onChange(distance);
            }}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <View aria-hidden>
              <ProgressRing
                progress={distanceKm / RACE_DISTANCE_KM.marathon}
                label={formatter.formatDistance(distanceKm)}
                size={52}
                strokeWidth={3.5}
                color={isSelected ? colors.accent : colors.muted}
              >
                <AppText variant="strong" allowFontScaling={false}>
                  {formatter.formatDistanceValue(distanceKm)}
                </AppText>
              </ProgressRing>
            </View>
            <AppText
              variant="captionStrong"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.4}
              color={isSelected ? colors.accent : colors.secondary}
            >
              {t(`raceSetup.shortDistances.${distance}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  narrowRow: { gap: spacing.xs },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: withAlpha(colors.accent, 0.06) },
});
