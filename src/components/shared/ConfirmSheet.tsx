import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  cancelLabel,
  isDestructive = false,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <AppText style={styles.message}>{message}</AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
});
