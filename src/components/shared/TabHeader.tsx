import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton, type IconButtonProps } from './IconButton';
import { headerStyles } from './headerStyles';

interface TabHeaderProps extends PropsWithChildren {
  eyebrow?: string;
  /** Shown before `eyebrow` as typed: its language, and so its upper case, is unknown. */
  typedName?: string | null;
  title: string;
  action?: IconButtonProps;
}

export function TabHeader({
  eyebrow,
  typedName,
  title,
  action,
  children,
}: TabHeaderProps): ReactElement {
  return (
    <View style={headerStyles.screen}>
      <View style={styles.titles}>
        {eyebrow !== undefined && (
          <AppText variant="label" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {typedName ? <Text>{`${typedName} · `}</Text> : null}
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
  // The minimum height keeps the title in one position with and without an eyebrow.
  titles: {
    flex: 1,
    minHeight: 51,
    justifyContent: 'flex-end',
    gap: spacing.xxs,
    marginTop: -spacing.xxs,
  },
});
