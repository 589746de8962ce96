import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteRun } from '@/services/runs/deleteRun';
import { readRunOverview, type RunOverview } from '@/services/runs/readRunOverview';

import { showToast } from './showToast';
import { useIsPro } from './useIsPro';
import { useLocalMutation } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';

interface RunOverviewState {
  /** Null where the run is gone. It has no `match` while the plan is hidden from a free runner. */
  overview: RunOverview | null;
  deleteAndLeave: () => void;
}

export function useRunOverview(runId: string): RunOverviewState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const storedOverview = useLocalQuery(['runOverview', runId], (services) =>
    readRunOverview(services, runId),
  );
  // The deleted run stays on screen during the closing transition.
  const [deletedOverview, setDeletedOverview] = useState<RunOverview | null>(null);
  const deletion = useLocalMutation(deleteRun);
  const overview = storedOverview ?? deletedOverview;

  function deleteAndLeave(): void {
    setDeletedOverview(storedOverview);
    deletion.mutate(runId, {
      onSuccess: () => {
        showToast({ message: t('runDetail.delete.done') });
        navigation.goBack();
      },
    });
  }

  return {
    overview: overview && { ...overview, match: isPro ? overview.match : null },
    deleteAndLeave,
  };
}
