import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fontFamilies } from '@/constants/fonts';
import { colors } from '@/constants/theme';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

import { AppText } from './AppText';

interface HeroNumberProps {
  value: string;
  unit?: string;
  color?: string;
  size?: 'large' | 'medium';
}

export function HeroNumber({ value, unit, color, size = 'large' }: HeroNumberProps): ReactElement {
  const isMedium = useIsNarrowScreen() || size === 'medium';
  return (
    <View accessible style={styles.row}>
      <AppText variant="hero" color={color} style={isMedium && styles.mediumValue}>
        {value}
      </AppText>
      {unit !== undefined && (
        <AppText variant="figure" color={colors.muted} style={styles.unit}>
          {unit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  mediumValue: { fontSize: 44, lineHeight: 52, letterSpacing: -1.5 },
  unit: { fontFamily: fontFamilies.medium, fontSize: 20 },
});
