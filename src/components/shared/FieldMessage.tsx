import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { colors, iconSizes } from '@/constants/theme';

import { AppText } from './AppText';

export interface FieldMessageProps {
  error?: string;
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  // VoiceOver does not announce the alert role.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  if (!error) return hint ? <AppText variant="caption">{hint}</AppText> : null;
  return (
    <View style={styles.error}>
      <CircleAlert color={colors.danger} size={iconSizes.sm} />
      <AppText variant="captionStrong" role="alert" color={colors.danger} style={styles.text}>
        {error}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
});
