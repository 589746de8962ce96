import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Touchable } from '@/components/shared/Touchable';
import { colors, radii, spacing, withAlpha } from '@/constants/theme';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** The runner has reported this today. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function ActionTile({
  icon: Icon,
  label,
  onPress,
  isSelected = false,
  isDisabled = false,
}: ActionTileProps): ReactElement {
  const { t } = useTranslation();
  const color = isSelected ? colors.warning : colors.secondary;
  return (
    <Touchable
      aria-label={isSelected ? t('today.actions.reported', { label }) : label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      <Icon color={color} size={18} fill={isSelected ? withAlpha(color, 0.35) : 'none'} />
      <AppText variant="captionStrong" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: 9,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: withAlpha(colors.warning, 0.4),
    backgroundColor: withAlpha(colors.warning, 0.08),
  },
  disabled: { opacity: 0.4 },
});
