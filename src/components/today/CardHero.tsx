import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/shared/IconBadge';
import { spacing } from '@/constants/theme';

interface CardHeroProps extends PropsWithChildren {
  icon: LucideIcon;
  color: string;
  hasGlow?: boolean;
}

export function CardHero({ icon, color, hasGlow, children }: CardHeroProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      <IconBadge
        icon={icon}
        color={color}
        size={56}
        variant={hasGlow ? 'ring' : 'soft'}
        hasGlow={hasGlow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: { flex: 1 },
});
