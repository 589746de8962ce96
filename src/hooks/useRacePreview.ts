import { useHealthStatus } from './useHealthStatus';
import { usePreviewQuery } from './usePreviewQuery';
import type { RaceSetup } from '@/domain/plan/race';
import type { Training } from '@/services/plan/readTraining';
import {
  previewEditedRace,
  previewNewRace,
  type RacePreview,
} from '@/services/raceSetup/previewRaceSetup';

/** Previews `setup` as an edit of `training`, or as a new race when `training` is null. */
export function useRacePreview(
  setup: RaceSetup | null,
  training: Training | null,
): RacePreview | null {
  // An import that ends while the form is open can change the fitness estimate and the plan.
  const { lastImportAt } = useHealthStatus();
  return usePreviewQuery(['race', training?.race.id, setup, lastImportAt], (services) => {
    if (!setup) return null;
    return training
      ? previewEditedRace(services, training, setup)
      : previewNewRace(services, setup);
  });
}
