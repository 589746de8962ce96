import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

export function FieldLabel({ children }: PropsWithChildren): ReactElement {
  return (
    <AppText variant="captionStrong" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 13, lineHeight: 18 },
});
