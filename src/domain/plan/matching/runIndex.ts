import { MS_PER_MINUTE, type LocalDate } from '../../calendar/localDate';
import { computeSum } from '../../math/statistics';
import { getEndMs } from '../../runs/elapsedTime';
import type { RunSummary } from '../../runs/types';
import { floorMeters } from '../meters';
import type { PlanEdit } from '../types';
import { METERS_PER_KM } from '../../units/distance';

export const MATCH_TOLERANCE_RATIO = 0.25;
const MAX_SPLIT_PAUSE_MS = 30 * MS_PER_MINUTE;

/** What was run on one date. */
export interface DailyRunTotals {
  totalMeters: number;
  /** The recordings of a split run count as one. */
  longestMeters: number;
}

export interface RunIndex {
  /** Returns undefined for a date without a run. */
  getTotals(date: LocalDate): DailyRunTotals | undefined;
  /** Returns the runs that the runner linked to the session of `date`. */
  getLinkedRuns(date: LocalDate): RunSummary[];
  /** Returns the runs that complete the session of `date`: those linked, or else the closest. */
  findMatchingRuns(date: LocalDate, targetsMeters: readonly number[]): RunSummary[];
}

export function createRunIndex(runs: readonly RunSummary[], edits: readonly PlanEdit[]): RunIndex {
  const linkDates = new Map<string, LocalDate | null>();
  for (const edit of edits) {
    if (edit.kind === 'linkRun') linkDates.set(edit.runId, edit.date);
    if (edit.kind === 'unlinkRun') linkDates.set(edit.runId, null);
  }

  const runsByDate = new Map<LocalDate, RunSummary[]>();
  const linkedRunsByDate = new Map<LocalDate, RunSummary[]>();
  for (const run of [...runs].sort(compareRuns)) {
    appendRun(runsByDate, run.date, run);
    const linkDate = linkDates.get(run.id);
    if (linkDate) appendRun(linkedRunsByDate, linkDate, run);
  }

  const getLinkedRuns = (date: LocalDate) => linkedRunsByDate.get(date) ?? [];
  return {
    getLinkedRuns,
    getTotals(date) {
      const dateRuns = runsByDate.get(date);
      if (!dateRuns) return undefined;
      return {
        totalMeters: sumRunMeters(dateRuns),
        longestMeters: Math.max(...listCandidates(dateRuns).map(sumRunMeters)),
      };
    },
    findMatchingRuns(date, targetsMeters) {
      const dateRuns = runsByDate.get(date);
      if (!dateRuns || linkedRunsByDate.has(date)) return getLinkedRuns(date);
      const freeRuns = dateRuns.filter((run) => !linkDates.has(run.id));
      return findClosestCandidate(listCandidates(freeRuns), targetsMeters);
    },
  };
}

function compareRuns(first: RunSummary, second: RunSummary): number {
  return first.start - second.start || (first.id < second.id ? -1 : 1);
}

function appendRun(runsByDate: Map<LocalDate, RunSummary[]>, date: LocalDate, run: RunSummary) {
  runsByDate.set(date, [...(runsByDate.get(date) ?? []), run]);
}

/** Rounds down, so that a cap derived from a run holds on its stored distance. */
function sumRunMeters(runs: readonly RunSummary[]): number {
  return computeSum(runs.map((run) => floorMeters(run.distanceKm * METERS_PER_KM, 1)));
}

/** Lists each run alone, and each sequence of recordings that are under 30 minutes apart. */
function listCandidates(sortedRuns: readonly RunSummary[]): RunSummary[][] {
  const candidates: RunSummary[][] = [];
  let sequences: RunSummary[][] = [];
  let previousEnd = -Infinity;
  for (const run of sortedRuns) {
    const continuedSequences = run.start - previousEnd < MAX_SPLIT_PAUSE_MS ? sequences : [];
    sequences = [...continuedSequences.map((sequence) => [...sequence, run]), [run]];
    candidates.push(...sequences);
    previousEnd = getEndMs(run);
  }
  return candidates;
}

function findClosestCandidate(
  candidates: RunSummary[][],
  targetsMeters: readonly number[],
): RunSummary[] {
  let closest: RunSummary[] = [];
  let closestError = Infinity;
  for (const candidate of candidates) {
    const meters = sumRunMeters(candidate);
    const error = Math.min(...targetsMeters.map((target) => Math.abs(meters - target) / target));
    if (error <= MATCH_TOLERANCE_RATIO && error < closestError) {
      closest = candidate;
      closestError = error;
    }
  }
  return closest;
}
