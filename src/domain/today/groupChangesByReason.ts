import type { ChangeReason, SessionChange } from '../plan/types';

interface ChangeGroup {
  reason: ChangeReason;
  changes: SessionChange[];
}

/** Orders the groups by their first change. */
export function groupChangesByReason(changes: SessionChange[]): ChangeGroup[] {
  const reasons = new Set(changes.map(({ reason }) => reason));
  return [...reasons].map((reason) => ({
    reason,
    changes: changes.filter((change) => change.reason === reason),
  }));
}
