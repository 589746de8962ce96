import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../shared/AppText';
import { spacing } from '@/constants/theme';

interface StepIntroProps {
  title: string;
  text: string;
}

export function StepIntro({ title, text }: StepIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, marginVertical: spacing.md },
});
