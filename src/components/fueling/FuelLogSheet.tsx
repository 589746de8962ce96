import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FuelLogForm } from './FuelLogForm';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { Sheet } from '@/components/shared/Sheet';
import type { FuelLog, PracticeRun } from '@/domain/fueling/types';
import { playSuccessHaptic } from '@/hooks/haptics';
import { showToast } from '@/hooks/showToast';
import { useDeleteFuelLog, useSaveFuelLog } from '@/hooks/useFuelMutations';

interface FuelLogSheetProps {
  /** The run to log or the log to edit. Null closes the sheet. */
  run: PracticeRun | FuelLog | null;
  onClose: () => void;
}

export function FuelLogSheet({ run, onClose }: FuelLogSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const saveLog = useSaveFuelLog();
  const deleteLog = useDeleteFuelLog();

  function closeWithToast(message: string): void {
    setIsConfirmingDelete(false);
    onClose();
    playSuccessHaptic();
    showToast({ message, tone: 'success' });
  }

  if (!run) return null;
  return (
    <>
      <Sheet isOpen onClose={onClose} title={t('fueling.log.title')}>
        <FuelLogForm
          run={run}
          onSave={(log) =>
            saveLog.mutate(log, { onSuccess: () => closeWithToast(t('fueling.log.saved')) })
          }
          onDelete={() => setIsConfirmingDelete(true)}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirmingDelete}
        onClose={() => setIsConfirmingDelete(false)}
        title={t('fueling.log.deleteTitle')}
        message={t('fueling.log.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() =>
          deleteLog.mutate(run.date, { onSuccess: () => closeWithToast(t('fueling.log.deleted')) })
        }
      />
    </>
  );
}
