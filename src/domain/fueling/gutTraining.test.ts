import { createFuelLog } from '@dev/fueling/createFuelLog';
import { expect, it } from 'vitest';

import { assessGutTraining } from './gutTraining';

const comfortableLog = createFuelLog(60, 4);

it.each([
  ['notStarted', 3, []],
  ['lowIntake', 3, [createFuelLog(59, 5), comfortableLog]],
  ['building', 2, [comfortableLog, createFuelLog(60, 3), comfortableLog]],
  ['building', 1, [comfortableLog, comfortableLog]],
  ['unlocked', 0, [comfortableLog, comfortableLog, comfortableLog]],
  ['unsettled', 3, [createFuelLog(60, 3), comfortableLog]],
  ['upset', 3, [createFuelLog(60, 2), comfortableLog]],
])('is at stage %s with %i runs remaining', (stage, remainingRunCount, logs) => {
  expect(assessGutTraining(logs, 14_400)).toMatchObject({ stage, remainingRunCount });
});

it('offers no higher rate for a race of 90 minutes', () => {
  expect(assessGutTraining([comfortableLog], 5400)).toMatchObject({
    stage: 'shortRace',
    raceCarbRateGPerHour: 30,
  });
});
