import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';

interface CardHeaderProps extends PropsWithChildren {
  title: string;
  detail?: string;
}

export function CardHeader({ title, detail, children }: CardHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="strong" role="heading" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && <AppText variant="mono">{detail}</AppText>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
