import { expect, it } from 'vitest';

import type { Run } from '@/domain/runs/types';
import type { DistanceUnit } from '@/domain/units/distance';
import { createFormatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import type { Language } from '@/i18n/language';

import { describeRunCard, summarizeRunCard } from './describeRunCard';

const RUN: Run = {
  id: 'run',
  source: 'health',
  start: Date.parse('2027-02-14T08:00:00Z'),
  utcOffsetMin: 0,
  date: '2027-02-14',
  distanceKm: 42.195,
  durationSec: 14_340,
  elapsedSec: 14_340,
  avgHr: 158,
  isEstimate: false,
  cadence: null,
  analysis: null,
  bestEfforts: [],
  hasStartTime: true,
  isExcludedFromBests: false,
};

function summarizeRun(
  overrides: Partial<Run>,
  language: Language = 'en',
  unit: DistanceUnit = 'km',
) {
  const run = { ...RUN, ...overrides };
  const text = { t: i18n.getFixedT(language), formatter: createFormatter(language, unit) };
  return summarizeRunCard(
    describeRunCard({ run, match: null, bestDistance: null, streakDayCount: null }, text),
  );
}

it('prints the distance, time and pace, and no heart rate', () => {
  expect(summarizeRun({})).toBe(
    'Morning run, SUNDAY 14 FEBRUARY 2027, KILOMETRES 42.2, TIME 3:59:00, PACE /KM 5:40',
  );
});

it('follows the language and the unit', () => {
  expect(summarizeRun({}, 'tr', 'mi')).toBe(
    'Sabah koşusu, 14 ŞUBAT 2027 PAZAR, MİL 26,22, SÜRE 3:59:00, TEMPO /MİL 9:07',
  );
});

it('leads with the time for a run without distance', () => {
  expect(summarizeRun({ distanceKm: 0, durationSec: 2400 })).toBe(
    'Morning run, SUNDAY 14 FEBRUARY 2027, TIME 40:00',
  );
});

it('prints no pace for an estimate', () => {
  expect(
    summarizeRun({ source: 'manual', isEstimate: true, distanceKm: 9, durationSec: 3060 }),
  ).toBe('Sunday run, SUNDAY 14 FEBRUARY 2027, KILOMETRES 9.0, ABOUT 51 min');
});
