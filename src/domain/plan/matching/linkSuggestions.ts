import { addLocalDays, countDaysBetween, type LocalDate } from '../../calendar/localDate';
import type { RunSummary } from '../../runs/types';
import { findSession } from '../planSelectors';
import type { LinkSuggestion, Plan, Session } from '../types';
import { MATCH_TOLERANCE_RATIO } from './runIndex';

const MAX_RUN_AGE_DAYS = 2;
const LINKABLE_DAY_OFFSETS = [0, -1, 1];

/**
 * Pairs each unmatched run of the last three days, newest first, with the unfinished session
 * within one day of it that is closest in distance. Where none is within the match tolerance, the
 * session of its own date comes first. A session is suggested once.
 */
export function listLinkSuggestions(
  plan: Plan,
  runs: readonly RunSummary[],
  today: LocalDate,
): LinkSuggestion[] {
  const recentRuns = runs
    .filter((run) => run.date <= today && countDaysBetween(run.date, today) <= MAX_RUN_AGE_DAYS)
    .sort((first, second) => second.start - first.start);

  const pairs = recentRuns.flatMap((run) =>
    listLinkableSessions(plan, run).map((session) => ({ run, session })),
  );

  const suggestions: LinkSuggestion[] = [];
  for (const pair of pairs.sort(comparePairs)) {
    const isTaken = suggestions.some(
      ({ run, session }) => run === pair.run || session === pair.session,
    );
    if (!isTaken) suggestions.push(pair);
  }
  return suggestions.sort((first, second) => second.run.start - first.run.start);
}

/** Lists the unmatched runs, of any age, that may be linked to `session`. */
export function listLinkableRuns(
  plan: Plan,
  runs: readonly RunSummary[],
  session: Session,
): RunSummary[] {
  const nearbyDates = LINKABLE_DAY_OFFSETS.map((offset) => addLocalDays(session.date, offset));
  return runs.filter(
    (run) =>
      nearbyDates.includes(run.date) &&
      listLinkableSessions(plan, run).some(({ date }) => date === session.date),
  );
}

function listLinkableSessions(plan: Plan, run: RunSummary): Session[] {
  if (!findSession(plan, run.date)) return [];
  const sessions = LINKABLE_DAY_OFFSETS.flatMap(
    (offset) => findSession(plan, addLocalDays(run.date, offset)) ?? [],
  );
  const isMatched = sessions.some((session) => session.runIds.includes(run.id));
  return isMatched ? [] : sessions.filter((session) => isLinkable(session, run));
}

/** A race takes place on its date, so a run of another date cannot be it. */
function isLinkable(session: Session, run: RunSummary): boolean {
  if (session.type === 'rest' || session.status === 'done') return false;
  return session.type !== 'race' || session.date === run.date;
}

function comparePairs(first: LinkSuggestion, second: LinkSuggestion): number {
  const isLikely = (pair: LinkSuggestion): boolean =>
    pair.run.date === pair.session.date || computeError(pair) <= MATCH_TOLERANCE_RATIO;
  return (
    Number(isLikely(second)) - Number(isLikely(first)) || computeError(first) - computeError(second)
  );
}

function computeError({ run, session }: LinkSuggestion): number {
  return Math.abs(run.distanceKm - session.targetKm) / session.targetKm;
}
