import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChangeList } from './ChangeList';
import { IconNote } from '@/components/session/IconNote';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/Sheet';
import { colors, spacing } from '@/constants/theme';
import { isEmptyDiff } from '@/domain/planHistory/mergePlanDiffs';
import { usePlanAction } from '@/hooks/usePlanAction';
import { usePlanPreview } from '@/hooks/usePlanPreview';
import type { PlanAction } from '@/services/plan/planActions';

interface ActionPreviewSheetProps extends PropsWithChildren {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Null while the choices in `children` are incomplete, which disables the button. */
  action: PlanAction | null;
  confirmLabel?: string;
  /** Replaces the line that promises that nothing is added to later days. */
  reassurance?: string;
  /** Shown under the button. */
  footer?: ReactNode;
}

/** Shows what `action` would change, and applies it on confirmation. */
export function ActionPreviewSheet({
  isOpen,
  onClose,
  title,
  action,
  confirmLabel,
  reassurance,
  footer,
  children,
}: ActionPreviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const { apply, isPending } = usePlanAction();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      {children}
      {action && <ActionPreview action={action} />}
      <IconNote
        icon={ShieldCheck}
        color={colors.accent}
        message={reassurance ?? t('today.changes.reassurance')}
      />
      <Button
        label={confirmLabel ?? t('today.changes.confirm')}
        // A closing sheet still takes taps, and a second one would apply the action again.
        isDisabled={!action || !isOpen}
        isLoading={isPending}
        onPress={() => action && apply(action, onClose)}
      />
      {footer}
    </Sheet>
  );
}

function ActionPreview({ action }: { action: PlanAction }): ReactElement {
  const { t } = useTranslation();
  const diff = usePlanPreview(action);
  return (
    <View aria-live="polite" style={styles.preview}>
      <AppText variant="label" role="heading">
        {t('today.changes.title')}
      </AppText>
      {isEmptyDiff(diff) ? (
        <AppText variant="bodySmall">{t('today.changes.none')}</AppText>
      ) : (
        <ChangeList diff={diff} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm },
});
