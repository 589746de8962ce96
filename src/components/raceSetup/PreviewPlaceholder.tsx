import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { IconBadge } from '../shared/IconBadge';
import { colors } from '@/constants/theme';

export function PreviewPlaceholder({ message }: { message: string }): ReactElement {
  return (
    <Card style={styles.card}>
      <IconBadge icon={ChartColumn} color={colors.muted} />
      <AppText variant="bodySmall" color={colors.muted} style={styles.message}>
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderStyle: 'dashed',
    borderColor: colors.strongBorder,
    backgroundColor: colors.background,
  },
  message: { flex: 1 },
});
