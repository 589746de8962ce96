import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { brandMark } from '@/constants/brandMark';
import { colors } from '@/constants/theme';

import { AppText } from './AppText';
import { GlowPath } from './GlowPath';

interface BrandMarkProps {
  size?: number;
  hasWordmark?: boolean;
}

const GLOW_RADIUS = 8;
const CANVAS_SIZE = brandMark.viewBoxSize + 2 * GLOW_RADIUS;

export function BrandMark({ size = 32, hasWordmark = false }: BrandMarkProps): ReactElement {
  const { t } = useTranslation();
  const scale = size / brandMark.viewBoxSize;
  return (
    <View style={[styles.row, { gap: size / 6 }]}>
      <View aria-hidden style={{ margin: -GLOW_RADIUS * scale }}>
        <Svg
          width={CANVAS_SIZE * scale}
          height={CANVAS_SIZE * scale}
          viewBox={`${-GLOW_RADIUS} ${-GLOW_RADIUS} ${CANVAS_SIZE} ${CANVAS_SIZE}`}
        >
          <GlowPath
            d={brandMark.path}
            color={colors.accent}
            strokeWidth={brandMark.strokeWidth}
            glowRadius={GLOW_RADIUS}
          />
          <Circle {...brandMark.dot} fill={colors.accent} />
        </Svg>
      </View>
      {hasWordmark && (
        <AppText
          variant="heading"
          allowFontScaling={false}
          style={{ fontSize: size * 0.64, lineHeight: size }}
        >
          {t('common.appName')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
