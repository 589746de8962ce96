import { getEndMs } from '@/domain/runs/elapsedTime';
import type { Clock } from '@/types/clock';
import type { HealthAccess, HealthService } from '@/types/health';

import { createFakeNightReader, type FakeNight } from './nights-fake';
import { toRunRecording, type FakeRun } from './runs/fakeRun';

const PAGE_SIZE = 25;

type Change = { run: FakeRun } | { deletedExternalId: string };

/** JSON-safe. */
export interface FakeHealthState {
  access: HealthAccess;
  requestOutcome: 'granted' | 'denied';
  hasReadFailure: boolean;
  /** A read of runs that starts while this is true never settles. */
  isReadHanging: boolean;
  /** Runs that no read has reached yet. Each becomes a change once the clock passes its end. */
  pendingRuns: FakeRun[];
  /** A cursor is an index into this log. */
  changes: Change[];
  nights: FakeNight[];
}

export interface FakeHealthService extends HealthService {
  state: FakeHealthState;
  /** A run with a known `externalId` replaces the earlier one. */
  addRuns(runs: FakeRun[]): void;
  deleteRun(externalId: string): void;
  /** A night with a known date replaces the earlier one. */
  addNights(nights: FakeNight[]): void;
  setAccess(access: HealthAccess): void;
  /** Sets the runner's answer to the permission prompt. */
  setRequestOutcome(outcome: FakeHealthState['requestOutcome']): void;
  setReadFailure(hasReadFailure: boolean): void;
}

export function createFakeHealthService({ clock }: { clock: Clock }): FakeHealthService {
  const state: FakeHealthState = {
    access: 'notAsked',
    requestOutcome: 'granted',
    hasReadFailure: false,
    isReadHanging: false,
    pendingRuns: [],
    changes: [],
    nights: [],
  };
  const nightReader = createFakeNightReader(
    () => (state.access === 'granted' ? state.nights : []),
    () => clock.getTimeZone(),
  );

  function update(values: Partial<FakeHealthState>): void {
    Object.assign(state, values);
  }

  function assertReadable(): void {
    if (state.hasReadFailure) throw new Error('Health store read failed: hasReadFailure is true');
  }

  function publishEndedRuns(): void {
    const now = clock.now();
    const endedRuns = state.pendingRuns.filter((run) => getRunEndMs(run) <= now);
    if (endedRuns.length === 0) return;
    endedRuns.sort((left, right) => right.start - left.start);
    update({
      pendingRuns: state.pendingRuns.filter((run) => getRunEndMs(run) > now),
      changes: [...state.changes, ...endedRuns.map((run) => ({ run }))],
    });
  }

  return {
    state,
    storeName: 'appleHealth',
    getAccess: async () => state.access,
    async requestAccess() {
      if (state.access === 'notAsked') update({ access: state.requestOutcome });
      return state.access;
    },
    // Simulates the runner, who gives the same answer on the settings screen as at the prompt.
    async openSettings() {
      if (state.access !== 'unavailable') update({ access: state.requestOutcome });
    },
    async readRuns(cursor) {
      assertReadable();
      if (state.isReadHanging) return new Promise(() => undefined);
      if (state.access !== 'granted') {
        return { recordings: [], deletedExternalIds: [], cursor, hasMore: false };
      }
      publishEndedRuns();
      const startIndex = Number(cursor ?? 0);
      const changes = state.changes.slice(startIndex, startIndex + PAGE_SIZE);
      const endIndex = startIndex + changes.length;
      return {
        recordings: changes.flatMap((change) =>
          'run' in change ? toRunRecording(change.run) : [],
        ),
        deletedExternalIds: changes.flatMap((change) =>
          'run' in change ? [] : change.deletedExternalId,
        ),
        cursor: String(endIndex),
        hasMore: endIndex < state.changes.length,
      };
    },
    async readNightSamples(range) {
      assertReadable();
      return nightReader.readNightSamples(range);
    },
    addRuns: (runs) => update({ pendingRuns: [...state.pendingRuns, ...runs] }),
    deleteRun: (externalId) =>
      update({
        pendingRuns: state.pendingRuns.filter((run) => run.externalId !== externalId),
        changes: [...state.changes, { deletedExternalId: externalId }],
      }),
    addNights(nights) {
      const dates = new Set(nights.map(({ date }) => date));
      update({ nights: [...state.nights.filter(({ date }) => !dates.has(date)), ...nights] });
    },
    setAccess: (access) => update({ access }),
    setRequestOutcome: (requestOutcome) => update({ requestOutcome }),
    setReadFailure: (hasReadFailure) => update({ hasReadFailure }),
  };
}

function getRunEndMs(run: FakeRun): number {
  return getEndMs({ start: run.start, elapsedSec: run.elapsedSec ?? run.durationSec });
}
