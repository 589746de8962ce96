import { createDayChecks, LAST_NIGHT_DATE, repeatNight } from '@dev/testing/createDayChecks';
import { expect, it } from 'vitest';

import { listImportWindows } from './importWindow';
import type { StoredDayCheck } from './types';

const MEASURED = { restingHr: 50 };

function listDateRanges(...nights: Partial<StoredDayCheck>[]) {
  return listImportWindows(createDayChecks(...nights), LAST_NIGHT_DATE, 'UTC').map(
    ({ dates }) => `${dates[0]}/${dates.at(-1)}`,
  );
}

it('reads last night and the 14 before it on the first import', () => {
  expect(listDateRanges()).toEqual(['2027-02-03/2027-02-17']);
});

it('rereads only yesterday and today when every night is stored', () => {
  expect(listDateRanges(...repeatNight(15, MEASURED))).toEqual(['2027-02-16/2027-02-17']);
});

it('rereads from the last stored night after days without an import', () => {
  const nights = [...repeatNight(11, MEASURED), ...repeatNight(4, {})];
  expect(listDateRanges(...nights)).toEqual(['2027-02-13/2027-02-17']);
});

it('reads an earlier gap as its own window', () => {
  const nights = [...repeatNight(5, MEASURED), {}, {}, ...repeatNight(8, MEASURED)];
  expect(listDateRanges(...nights)).toEqual(['2027-02-08/2027-02-09', '2027-02-16/2027-02-17']);
});

it('extends the range to local noon on the surrounding days', () => {
  expect(listImportWindows([], LAST_NIGHT_DATE, 'Europe/Istanbul')[0]?.range).toEqual({
    startMs: Date.parse('2027-02-02T09:00:00Z'),
    endMs: Date.parse('2027-02-18T09:00:00Z'),
  });
});
