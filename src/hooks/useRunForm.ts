import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { type Control, type FieldErrors, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ManualRunOptions } from '@/domain/runs/analyzeManualRun';
import type { ManualRun, ManualRunFields } from '@/domain/runs/parseManualRun';
import type { RunSummary } from '@/domain/runs/types';
import { describeManualRunErrors } from '@/i18n/describeManualRunErrors';
import { addSessionRun } from '@/services/runs/addSessionRun';
import { deleteRun } from '@/services/runs/deleteRun';
import {
  addManualRun,
  updateManualRun,
  type AddManualRunResult,
} from '@/services/runs/saveManualRun';

import { playSuccessHaptic } from './haptics';
import { showToast } from './showToast';
import { type DiscardSheetProps, useDiscardGuard } from './useDiscardGuard';
import { useFormatter } from './useFormatter';
import { useLocalMutation } from './useLocalMutation';
import { useManualRunParser } from './useManualRunParser';
import { type RunFormParams, useRunFormDefaults } from './useRunFormDefaults';

export type RunFormControl = Control<ManualRunFields, unknown, ManualRun>;

interface RunForm {
  control: RunFormControl;
  focusField: (name: keyof ManualRunFields) => void;
  /** True while the distance and duration are still those of the planned session. */
  isEstimate: boolean;
  isSaving: boolean;
  save: (options?: Pick<ManualRunOptions, 'isSeparateRun'>) => void;
  /** The similar run that blocked the last save. */
  duplicate: RunSummary | null;
  dismissDuplicate: () => void;
  discardSheetProps: DiscardSheetProps;
}

export function useRunForm(params: RunFormParams): RunForm {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const parseFields = useManualRunParser();
  const [duplicate, setDuplicate] = useState<RunSummary | null>(null);
  const { fields: defaultValues, prefill } = useRunFormDefaults(params);

  const { control, formState, handleSubmit, setFocus } = useForm<
    ManualRunFields,
    unknown,
    ManualRun
  >({
    defaultValues,
    resolver: (fields) => {
      const result = parseFields(fields);
      if (result.ok) return { values: result.run, errors: {} };
      const messages = describeManualRunErrors(result.errors, { t, formatter });
      const errors: FieldErrors<ManualRunFields> = Object.fromEntries(
        messages.map(([name, message]) => [name, { type: 'validate', message }]),
      );
      return { values: {}, errors };
    },
  });
  const { dirtyFields, isDirty } = formState;
  const isEstimate = prefill?.isEstimate === true && !dirtyFields.distance && !dirtyFields.duration;
  const { sheetProps, allowLeave } = useDiscardGuard(isDirty);
  const deletion = useLocalMutation(deleteRun);
  const addition = useLocalMutation(
    (services, { run, ...options }: ManualRunOptions & { run: ManualRun }) =>
      params.sessionDate
        ? addSessionRun(services, run, params.sessionDate, options)
        : addManualRun(services, run, options),
  );
  const update = useLocalMutation((services, { runId, run }: { runId: string; run: ManualRun }) =>
    updateManualRun(services, runId, run, { isEstimate }),
  );

  function leaveWithToast(toast: Parameters<typeof showToast>[0]): void {
    playSuccessHaptic();
    showToast(toast);
    allowLeave();
    navigation.goBack();
  }

  function handleAdded({ status, run }: AddManualRunResult): void {
    if (status === 'duplicate') return setDuplicate(run);
    leaveWithToast({
      message: t('runs.form.saved', { distance: formatter.formatDistance(run.distanceKm) }),
      action: { label: t('common.undo'), onPress: () => deletion.mutate(run.id) },
    });
  }

  const save: RunForm['save'] = (options) => {
    setDuplicate(null);
    void handleSubmit((parsedRun) => {
      // The field shows the distance rounded, and 10 km saved back from miles would be under 10K.
      const run =
        prefill && !dirtyFields.distance
          ? { ...parsedRun, distanceKm: prefill.distanceKm }
          : parsedRun;
      const { runId } = params;
      if (runId) {
        update.mutate(
          { runId, run },
          { onSuccess: () => leaveWithToast({ message: t('runs.form.updated') }) },
        );
      } else {
        addition.mutate({ run, isEstimate, ...options }, { onSuccess: handleAdded });
      }
    })();
  };

  return {
    control,
    focusField: setFocus,
    isEstimate,
    isSaving:
      addition.isPending ||
      addition.data?.status === 'saved' ||
      update.isPending ||
      update.isSuccess,
    save,
    duplicate,
    dismissDuplicate: () => setDuplicate(null),
    discardSheetProps: sheetProps,
  };
}
