import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';

import { readRunsFile } from './readRunsFile';

const HEADER = 'start,distance_km,duration_sec,avg_hr';
const directory = mkdtempSync(path.join(tmpdir(), 'runs-'));

afterAll(() => rmSync(directory, { recursive: true }));

function readText(text: string) {
  const filePath = path.join(directory, 'runs.csv');
  writeFileSync(filePath, text);
  return readRunsFile(filePath);
}

it.each([
  `${HEADER}\n2027-01-11T00:30:00+03:00,10.5,3000,150\n`,
  '\uFEFFStart;Distance KM;Duration Sec;Avg HR\r\n2027-01-11 00:30+0300; 10,5 ;3000;150\r\n;;;\r\n',
  'My runs\n\navg_hr\tstart\tdistance_km\tduration_sec\n150\t"2027-01-11T00:30:00+03:00"\t1.05E+01\t3000',
])('reads %j', (text) => {
  expect(readText(text)).toEqual([
    {
      externalId: 'row-1',
      start: Date.parse('2027-01-10T21:30:00Z'),
      utcOffsetMin: 180,
      distanceKm: 10.5,
      durationSec: 3000,
      avgHr: 150,
    },
  ]);
});

it.each([
  ['01/02/2027 07:00,10,3000,', 'line 2: start must be an ISO 8601 time'],
  ['2027-02-30T07:00,10,3000,', 'line 2: start must be an ISO 8601 time'],
  [
    '2027-02-01T07:00,ten,3000,',
    'line 2: distance_km must be a non-negative number, received "ten"',
  ],
  [
    '2027-02-01T07:00,10,"3,000",',
    'line 2: duration_sec must be seconds with no thousands separator',
  ],
  ['2027-02-01T07:00,10,5,3000,150', 'line 2 has 5 cells for 4 columns'],
])('refuses the row %s', (row, message) => {
  expect(() => readText(`${HEADER}\n${row}`)).toThrow(message);
});

it('names the required columns when the header is missing', () => {
  expect(() => readText('date,km')).toThrow('start, distance_km, duration_sec');
});
