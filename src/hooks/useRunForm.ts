import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { type Control, type FieldErrors, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/domain/calendar/localDate';
import { estimateWorkoutSec } from '@/domain/fitness/duration';
import type { ManualRunOptions } from '@/domain/runs/analyzeManualRun';
import type { ManualRun, ManualRunFields } from '@/domain/runs/parseManualRun';
import type { RunSummary } from '@/domain/runs/types';
import { describeManualRunErrors } from '@/i18n/describeManualRunErrors';
import { deleteRun } from '@/services/runs/deleteRun';
import { addManualRun } from '@/services/runs/saveManualRun';

import { playSuccessHaptic } from './haptics';
import { showToast } from './showToast';
import { type DiscardSheetProps, useDiscardGuard } from './useDiscardGuard';
import { useFormatter } from './useFormatter';
import { useLocalMutation } from './useLocalMutation';
import { useManualRunParser } from './useManualRunParser';
import { useToday } from './useToday';
import { useTraining } from './useTraining';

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

function usePlannedRun(
  date: LocalDate | undefined,
): Pick<ManualRun, 'distanceKm' | 'durationSec'> | null {
  const training = useTraining();
  const session = training?.plan.sessions.find((candidate) => candidate.date === date);
  if (!training || !session || session.type === 'rest') return null;
  const durationMin = Math.round(estimateWorkoutSec(session.workout, training.paces) / 60);
  return { distanceKm: session.targetKm, durationSec: durationMin * 60 };
}

/** `sessionDate` prefills the form from the session on that date. */
export function useRunForm(sessionDate: LocalDate | undefined): RunForm {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const parseFields = useManualRunParser();
  const [duplicate, setDuplicate] = useState<RunSummary | null>(null);
  const plannedRun = usePlannedRun(sessionDate);

  const { control, formState, handleSubmit, setFocus } = useForm<
    ManualRunFields,
    unknown,
    ManualRun
  >({
    defaultValues: {
      date: sessionDate ?? today,
      distance: plannedRun ? formatter.formatDistanceValue(plannedRun.distanceKm, 2) : '',
      duration: plannedRun ? formatter.formatElapsedTime(plannedRun.durationSec) : '',
      startTime: '',
      avgHr: '',
    },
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
  const isEstimate = plannedRun !== null && !dirtyFields.distance && !dirtyFields.duration;
  const { sheetProps, allowLeave } = useDiscardGuard(isDirty);
  const deletion = useLocalMutation(deleteRun);
  const addition = useLocalMutation(
    (services, { run, ...options }: ManualRunOptions & { run: ManualRun }) =>
      addManualRun(services, run, options),
  );

  function leaveWithUndo(run: RunSummary): void {
    playSuccessHaptic();
    showToast({
      message: t('runs.form.saved', { distance: formatter.formatDistance(run.distanceKm) }),
      action: { label: t('common.undo'), onPress: () => deletion.mutate(run.id) },
    });
    allowLeave();
    navigation.goBack();
  }

  const save: RunForm['save'] = (options) => {
    setDuplicate(null);
    void handleSubmit((run) =>
      addition.mutate(
        { run, isEstimate, ...options },
        {
          onSuccess: (result) =>
            result.status === 'saved' ? leaveWithUndo(result.run) : setDuplicate(result.run),
        },
      ),
    )();
  };

  return {
    control,
    focusField: setFocus,
    isEstimate,
    isSaving: addition.isPending || addition.data?.status === 'saved',
    save,
    duplicate,
    dismissDuplicate: () => setDuplicate(null),
    discardSheetProps: sheetProps,
  };
}
