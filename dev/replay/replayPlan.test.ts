import { expect, it } from 'vitest';

import { replayPlan } from './replayPlan';

const replay = {
  distance: '10k',
  startDate: '2027-01-04',
  raceDate: '2027-02-28',
  today: '2027-01-04',
  reportedBase: { source: 'selfReported', weeklyKm: 30, longestRunKm: 10 },
  runs: [],
  nights: [],
  actions: [],
};

const findSession = (plan, date) => plan.sessions.find((session) => session.date === date);

it('starts a runner with no runs at the 10 km floor', async () => {
  const plan = await replayPlan({ ...replay, reportedBase: null });
  expect(plan.weeks[0].plannedKm).toBe(10);
});

it('does not import a run of the last morning itself', async () => {
  const start = Date.parse('2027-01-05T06:00Z');
  const runs = [{ externalId: 'a', start, utcOffsetMin: 0, distanceKm: 7, durationSec: 2500 }];
  const plan = await replayPlan({ ...replay, today: '2027-01-05', runs });
  expect(findSession(plan, '2027-01-05').status).toBe('planned');
});

it('applies an event on its date', async () => {
  const actions = [{ date: '2027-01-05', action: { kind: 'skip', date: '2027-01-05' } }];
  const plan = await replayPlan({ ...replay, today: '2027-01-06', actions });
  expect(findSession(plan, '2027-01-05').status).toBe('skipped');
});
