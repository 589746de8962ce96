import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { fontFamilies } from '@/constants/fonts';
import { colors } from '@/constants/theme';
import { splitFigure } from '@/i18n/unitText';

import { AppText } from './AppText';

interface FigureProps {
  value: string;
  variant?: 'figure' | 'subtitle';
  color?: string;
}

/** Shows a formatted value with its units small and muted. */
export function Figure({ value, variant = 'figure', color }: FigureProps): ReactElement {
  return (
    <AppText variant={variant} color={color}>
      {splitFigure(value).map(({ text, isUnit }, index) =>
        isUnit ? (
          <Text key={index} style={styles.unit}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  unit: { fontFamily: fontFamilies.medium, fontSize: 12, letterSpacing: 0, color: colors.muted },
});
