import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/constants/theme';

import { CardText } from './CardText';
import { CardView } from './CardView';

interface BestBadgeProps {
  label: string;
  backgroundColor: string;
}

export function BestBadge({ label, backgroundColor }: BestBadgeProps): ReactElement {
  return (
    <CardView style={[styles.badge, { backgroundColor }]}>
      <CardText size={10} face="bold" color={colors.onAccent}>
        {label}
      </CardText>
    </CardView>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 9, paddingVertical: 4, borderRadius: 12 },
});
