import { countDaysBetween, type LocalDate } from '../calendar/localDate';
import type { RaceSetup } from '../plan/race';
import type { BestDistance, BestEffort } from '../runs/types';

const MAX_NEW_BEST_AGE_DAYS = 14;

type DatedBest = BestEffort & { runId: string; date: LocalDate };

export type BestEntry =
  | (DatedBest & { kind: 'set'; isNew: boolean })
  | { kind: 'awaitingRace'; distance: BestDistance; raceDate: LocalDate }
  | { kind: 'unset'; distance: BestDistance };

export function createBestEntry(
  distance: BestDistance,
  best: DatedBest | null,
  race: Pick<RaceSetup, 'distance' | 'date'> | null,
  today: LocalDate,
): BestEntry {
  if (best) {
    const isNew = countDaysBetween(best.date, today) <= MAX_NEW_BEST_AGE_DAYS;
    return { ...best, kind: 'set', isNew };
  }
  return race?.distance === distance && race.date >= today
    ? { kind: 'awaitingRace', distance, raceDate: race.date }
    : { kind: 'unset', distance };
}
