import { createDayChecks, LAST_NIGHT_DATE, repeatNight } from '@dev/testing/createDayChecks';
import { expect, it } from 'vitest';

import { getBadgeState, type BadgeContext } from './badgeState';
import { computeReadiness } from './computeReadiness';
import type { StoredDayCheck } from './types';

const NORMAL = { restingHr: 50, hrv: 60 };
const BASELINE = repeatNight(14, NORMAL);

function getState(nights: Partial<StoredDayCheck>[], context: Partial<BadgeContext> = {}) {
  const assessment = computeReadiness(createDayChecks(...nights), LAST_NIGHT_DATE);
  return getBadgeState(assessment, { recoveryKind: null, isHealthConnected: true, ...context });
}

it.each<[Partial<StoredDayCheck>, object]>([
  [NORMAL, { kind: 'go' }],
  [
    { restingHr: 56, hrv: 45 },
    { kind: 'restingHrHigh', riseBpm: 6 },
  ],
  [
    { restingHr: 50, hrv: 45 },
    { kind: 'hrvLow', dropPct: 25 },
  ],
  [{ ...NORMAL, readiness: 'easy' }, { kind: 'revised' }],
  [{}, { kind: 'noReading' }],
  [
    { restingHr: 58, restingHrSource: 'new watch' },
    { kind: 'notEnoughData', nightCount: 1 },
  ],
])('maps a last night of %o to %o', (lastNight, expected) => {
  expect(getState([...BASELINE, lastNight])).toEqual(expected);
});

it('reports progress when a reading for last night would not have been enough', () => {
  expect(getState([...repeatNight(3, NORMAL), {}])).toEqual({
    kind: 'notEnoughData',
    nightCount: 3,
  });
});

it('never returns go while the runner is recovering', () => {
  expect(getState([...BASELINE, NORMAL], { recoveryKind: 'recovering' })).toEqual({
    kind: 'recovering',
  });
});

it('returns notConnected when there is no assessment and no health access', () => {
  expect(getState([], { isHealthConnected: false })).toEqual({ kind: 'notConnected' });
});
