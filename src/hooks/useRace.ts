import { useLocalQuery } from './useLocalQuery';
import { findCurrentRace } from '@/db/raceQueries';
import type { Race } from '@/domain/plan/race';

export function useRace(): Race | null {
  return useLocalQuery(['race'], ({ db }) => findCurrentRace(db));
}
