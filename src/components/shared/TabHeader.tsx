import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton, type IconButtonProps } from './IconButton';

interface TabHeaderProps extends PropsWithChildren {
  eyebrow?: string;
  title: string;
  action?: IconButtonProps;
}

export function TabHeader({ eyebrow, title, action, children }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {eyebrow !== undefined && (
          <AppText variant="label" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {eyebrow}
          </AppText>
        )}
        <AppText variant="title" role="heading">
          {title}
        </AppText>
      </View>
      {children}
      {action && <IconButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
});
