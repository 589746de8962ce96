import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, spacing } from '@/constants/theme';
import { clamp } from '@/domain/math/clamp';
import { playSelectionHaptic } from '@/hooks/haptics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();

  function changeValue(delta: number): void {
    playSelectionHaptic();
    onChange(clamp(value + delta, min, max));
  }

  return (
    <View style={styles.row}>
      <AppText variant="strong" style={styles.label}>
        {label}
      </AppText>
      <IconButton
        icon={Minus}
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => changeValue(-step)}
      />
      <AppText variant="figure" align="center" aria-live="polite" style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon={Plus}
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => changeValue(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
  value: { minWidth: 54 },
});
