import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface OptionGroupProps extends PropsWithChildren {
  label: string;
  direction?: 'column' | 'row';
}

export function OptionGroup({
  label,
  direction = 'column',
  children,
}: OptionGroupProps): ReactElement {
  const isRow = !useIsLargeText() && direction === 'row';
  return (
    <View role="radiogroup" aria-label={label} style={isRow ? styles.row : styles.column}>
      {isRow
        ? Children.map(children, (option) => option && <View style={styles.cell}>{option}</View>)
        : children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
