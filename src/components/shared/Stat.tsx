import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Figure } from './Figure';

interface StatProps {
  label: string;
  value: string;
  caption?: string;
  color?: string;
}

export function Stat({ label, value, caption, color }: StatProps): ReactElement {
  return (
    <View accessible style={styles.stat}>
      <AppText variant="caption">{label}</AppText>
      <Figure value={value} color={color} />
      {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { flexShrink: 1 },
});
