import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconNote } from '@/components/session/IconNote';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import type { LabeledAction } from '@/components/shared/types';
import { spacing } from '@/constants/theme';

interface PromptCardProps {
  icon: LucideIcon;
  color: string;
  title: string;
  message: string;
  answers: LabeledAction[];
}

/** A question with equally weighted answers, so that none is the one to tap without thinking. */
export function PromptCard({ answers, ...note }: PromptCardProps): ReactElement {
  return (
    <Card tint={note.color} hasGlow={false}>
      <IconNote {...note} />
      {answers.length > 0 && (
        <View style={styles.answers}>
          {answers.map((answer) => (
            <Button
              key={answer.label}
              {...answer}
              variant="secondary"
              size="small"
              style={styles.answer}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  answer: { flexGrow: 1, maxWidth: '100%' },
});
