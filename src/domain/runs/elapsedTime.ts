import type { RunSummary } from './types';
import { MS_PER_SECOND } from '../calendar/localDate';

export type TimeSpan = Pick<RunSummary, 'start' | 'elapsedSec'>;

export function getEndMs({ start, elapsedSec }: TimeSpan): number {
  return start + elapsedSec * MS_PER_SECOND;
}

export function toElapsedSec(startMs: number, instantMs: number): number {
  return (instantMs - startMs) / MS_PER_SECOND;
}
