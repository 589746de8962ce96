import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { iconSizes, spacing } from '@/constants/theme';

interface IconNoteProps {
  icon: LucideIcon;
  color: string;
  title?: string;
  message: string;
  footnote?: string;
}

export function IconNote({
  icon: Icon,
  color,
  title,
  message,
  footnote,
}: IconNoteProps): ReactElement {
  return (
    <View style={styles.note}>
      <Icon color={color} size={iconSizes.md} />
      <View style={styles.texts}>
        {title !== undefined && <AppText variant="strong">{title}</AppText>}
        <AppText variant="bodySmall">{message}</AppText>
        {footnote !== undefined && (
          <AppText variant="caption" style={styles.footnote}>
            {footnote}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 10 },
  texts: { flex: 1 },
  footnote: { marginTop: spacing.xs },
});
