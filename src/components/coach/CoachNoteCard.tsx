import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Divider } from '@/components/shared/Divider';
import { colors, spacing } from '@/constants/theme';
import { useCoachNote } from '@/hooks/useCoachNote';

import { CoachLabel } from './CoachLabel';

export function CoachNoteCard({ runId }: { runId: string }): ReactElement | null {
  const { t } = useTranslation();
  const note = useCoachNote(runId);
  if (!note) return null;
  return (
    <Card tint={colors.accent}>
      <View style={styles.note}>
        <CoachLabel />
        <AppText variant="heading" role="heading">
          {note.headline}
        </AppText>
        <AppText variant="bodySmall">{note.body}</AppText>
      </View>
      <Divider />
      <View accessible style={styles.tip}>
        <AppText variant="label">{t('coach.tipLabel')}</AppText>
        <AppText variant="bodySmall" color={colors.text}>
          {note.tip}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.sm },
  tip: { gap: spacing.xs },
});
