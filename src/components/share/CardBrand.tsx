import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Circle, G, Path } from 'react-native-svg';

import { brandMark } from '@/constants/brandMark';
import { colors } from '@/constants/theme';

import { CardSvg } from './CardSvg';
import { CardText } from './CardText';
import { CardView } from './CardView';

interface CardBrandProps {
  /** One colour for both the mark and the name. By default the mark has the accent colour. */
  color?: string;
  size?: number;
}

const NAME_SIZE_RATIO = 0.62;

export function CardBrand({ color, size = 20 }: CardBrandProps): ReactElement {
  const { t } = useTranslation();
  const markColor = color ?? colors.accent;
  return (
    <CardView style={styles.row}>
      <CardSvg width={size} height={size}>
        <G transform={`scale(${size / brandMark.viewBoxSize})`}>
          <Path
            d={brandMark.path}
            fill="none"
            stroke={markColor}
            strokeWidth={brandMark.strokeWidth}
            strokeLinecap="round"
          />
          <Circle {...brandMark.dot} fill={markColor} />
        </G>
      </CardSvg>
      <CardText size={size * NAME_SIZE_RATIO} face="bold" color={color}>
        {t('common.appName')}
      </CardText>
    </CardView>
  );
}

const styles = StyleSheet.create({
  // The margin cancels the empty space on the left of the mark's view box.
  row: { flexDirection: 'row', alignItems: 'center', gap: 2, marginLeft: -4 },
});
