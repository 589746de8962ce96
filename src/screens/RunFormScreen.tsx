import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RunFormFields } from '@/components/runs/RunFormFields';
import { RunPaceCard } from '@/components/runs/RunPaceCard';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { DiscardSheet } from '@/components/shared/DiscardSheet';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { useFormatter } from '@/hooks/useFormatter';
import { useRunForm } from '@/hooks/useRunForm';
import type { RootStackParamList } from '@/types/navigation';

export function RunFormScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'RunForm'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const form = useRunForm(route.params ?? {});
  const title = route.params?.runId ? t('runDetail.edit') : t('runs.addRun');

  return (
    <Screen
      header={<StackHeader title={title} leading="close" />}
      footer={
        <Button label={t('runs.form.save')} isLoading={form.isSaving} onPress={() => form.save()} />
      }
    >
      <RunPaceCard control={form.control} />
      <RunFormFields control={form.control} focusField={form.focusField} />
      {form.isEstimate && <Banner message={t('runs.form.estimate')} />}
      {form.duplicate && (
        <ConfirmSheet
          isOpen
          onClose={form.dismissDuplicate}
          title={t('runs.form.duplicate.title')}
          message={t('runs.form.duplicate.message', {
            distance: formatter.formatDistance(form.duplicate.distanceKm),
            date: formatter.formatDate(form.duplicate.date, 'dayLongMonth'),
          })}
          confirmLabel={t('runs.form.duplicate.confirm')}
          onConfirm={() => form.save({ isSeparateRun: true })}
        />
      )}
      <DiscardSheet {...form.discardSheetProps} />
    </Screen>
  );
}
