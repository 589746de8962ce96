import { useLocalQuery } from './useLocalQuery';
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
  return useLocalQuery(['racePreview', training?.race.id, setup], (services) => {
    if (!setup) return null;
    return training
      ? previewEditedRace(services, training, setup)
      : previewNewRace(services, setup);
  });
}
