import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';

import { readStreamFile } from './readStreamFile';

const directory = mkdtempSync(path.join(tmpdir(), 'stream-'));

afterAll(() => rmSync(directory, { recursive: true }));

function readRows(rows: string) {
  const filePath = path.join(directory, 'stream.csv');
  writeFileSync(filePath, `elapsed_sec,distance_m,heart_rate\n${rows}`);
  return readStreamFile(filePath);
}

it('sorts rows and skips blank cells', () => {
  expect(readRows('600,2000,\n0,0,90\n300,,140')).toMatchObject({
    distanceKm: 2,
    durationSec: 600,
    distanceSamples: [{ elapsedSec: 0 }, { elapsedSec: 600 }],
    heartRateSamples: [{ bpm: 90 }, { bpm: 140 }],
  });
});

it('refuses a file without samples', () => {
  expect(() => readRows('')).toThrow('must have a sample with elapsed_sec above 0');
});

it('refuses a row without elapsed_sec', () => {
  expect(() => readRows('0,0,90\n,50,100')).toThrow('line 3: elapsed_sec');
});
