import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Figure } from '@/components/shared/Figure';
import { headerStyles } from '@/components/shared/headerStyles';

interface MetricHeaderProps extends PropsWithChildren {
  title: string;
  value: string;
}

/** `children` sit at the trailing edge, and wrap below the value with large text. */
export function MetricHeader({ title, value, children }: MetricHeaderProps): ReactElement {
  return (
    <View style={headerStyles.section}>
      <View style={styles.text}>
        <AppText variant="caption" role="heading">
          {title}
        </AppText>
        <Figure variant="subtitle" value={value} />
      </View>
      <View style={styles.text}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
});
