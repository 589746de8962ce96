import type { UseMutationResult } from '@tanstack/react-query';

import { useLocalMutation } from './useLocalMutation';
import { deleteFuelLog, upsertFuelLog, upsertFuelSettings } from '@/db/fuelingQueries';
import type { LocalDate } from '@/domain/calendar/localDate';
import type { FuelLog, FuelSettings } from '@/domain/fueling/types';

export function useSaveFuelLog(): UseMutationResult<void, Error, FuelLog> {
  return useLocalMutation(({ db }, log: FuelLog) => upsertFuelLog(db, log));
}

export function useDeleteFuelLog(): UseMutationResult<void, Error, LocalDate> {
  return useLocalMutation(({ db }, date: LocalDate) => deleteFuelLog(db, date));
}

export function useSaveFuelSettings(raceId: string): UseMutationResult<void, Error, FuelSettings> {
  return useLocalMutation(({ db }, settings: FuelSettings) =>
    upsertFuelSettings(db, raceId, settings),
  );
}
