import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';

interface ListSectionProps extends PropsWithChildren {
  title?: string;
  footer?: string;
}

export function ListSection({ title, footer, children }: ListSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText variant="label" role="heading" style={[styles.inset, styles.title]}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <Fragment>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <AppText variant="caption" style={styles.inset}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
  title: { marginTop: spacing.sm },
  card: { gap: 0, paddingVertical: spacing.xxs },
});
