import {
  addLocalDays,
  MS_PER_MINUTE,
  NOON_MINUTE_OF_DAY,
  type LocalDate,
} from '../calendar/localDate';
import { getInstantInZone } from '../calendar/timeZone';
import { computeMean, computeMedian, computeSum } from '../math/statistics';
import { getSeriesKey, isMeasuredValue } from './measurement';
import { findSleepPeriods, findSleepWindows } from './sleepPeriods';
import type {
  HeartMetric,
  HrvSample,
  MetricSample,
  Night,
  NightSamples,
  TimeInterval,
} from './types';

/** An hour of samples at the five-minute interval that watches use during sleep. */
const MIN_SLEEP_HEART_RATE_SAMPLE_COUNT = 12;

export interface BuildNightsInput {
  samples: NightSamples;
  /** Ascending. */
  dates: readonly LocalDate[];
  timeZone: string;
  /** Supply the values that `samples` lacks, and decide between sources that wrote one night. */
  storedNights: readonly Night[];
}

interface NightRanges {
  day: TimeInterval;
  morning: TimeInterval;
  sleepWindow: TimeInterval | undefined;
}

/** Each candidate holds the fields of one metric, as measured by one source with one method. */
type Candidate = Partial<Night>;

/** Reduces raw samples to one night for each of `dates`. */
export function buildNights({ samples, dates, timeZone, storedNights }: BuildNightsInput): Night[] {
  const periods = findSleepPeriods(samples.asleep);
  const windows = findSleepWindows(samples.asleep).sort((a, b) => b.asleepMs - a.asleepMs);
  const history = [...storedNights];

  return dates.map((date) => {
    const ranges = getNightRanges(date, timeZone, windows);
    const asleepMs = computeSum(
      periods.filter(({ endMs }) => containsInstant(ranges.day, endMs)).map((p) => p.asleepMs),
    );
    const stored = toNight(
      date,
      storedNights.find((night) => night.date === date),
    );
    const night = {
      ...stored,
      ...selectCandidate(listRestingHrCandidates(samples, ranges), 'restingHr', stored, history),
      ...selectCandidate(listHrvCandidates(samples.hrv, ranges), 'hrv', stored, history),
      sleepMin: asleepMs > 0 ? Math.round(asleepMs / MS_PER_MINUTE) : stored.sleepMin,
    };
    history.push(night);
    return night;
  });
}

/** Copies only the measurement fields of `stored`, which may be a whole day check. */
export function toNight(date: LocalDate, stored: Night | undefined): Night {
  return {
    date,
    restingHr: stored?.restingHr ?? null,
    restingHrSource: stored?.restingHrSource ?? null,
    restingHrMethod: stored?.restingHrMethod ?? null,
    hrv: stored?.hrv ?? null,
    hrvSource: stored?.hrvSource ?? null,
    hrvMethod: stored?.hrvMethod ?? null,
    sleepMin: stored?.sleepMin ?? null,
  };
}

function getNightRanges(date: LocalDate, timeZone: string, windows: TimeInterval[]): NightRanges {
  const startMs = getInstantInZone(date, 0, timeZone);
  const day = { startMs, endMs: getInstantInZone(addLocalDays(date, 1), 0, timeZone) - 1 };
  return {
    day,
    morning: { startMs, endMs: getInstantInZone(date, NOON_MINUTE_OF_DAY, timeZone) },
    sleepWindow: windows.find(({ endMs }) => containsInstant(day, endMs)),
  };
}

/**
 * Prefers the median heart rate during sleep, which is final on waking, to the device's own
 * figure, which Apple Watch writes later in the day and then rewrites.
 */
function listRestingHrCandidates(samples: NightSamples, ranges: NightRanges): Candidate[] {
  const asleep = groupBySource(selectSamples(samples.heartRate, [ranges.sleepWindow])).filter(
    ({ values }) => values.length >= MIN_SLEEP_HEART_RATE_SAMPLE_COUNT,
  );
  if (asleep.length > 0) {
    return asleep.map(({ latest, values }) => ({
      restingHr: computeMedian(values),
      restingHrSource: latest.source,
      restingHrMethod: 'sleepMedian',
    }));
  }
  const reported = selectSamples(samples.restingHr, [ranges.sleepWindow, ranges.day]);
  return groupBySource(reported).map(({ latest }) => ({
    restingHr: latest.value,
    restingHrSource: latest.source,
    restingHrMethod: 'reported',
  }));
}

/** Ignores afternoon samples: exercise and stress lower them, whatever the night was like. */
function listHrvCandidates(samples: HrvSample[], ranges: NightRanges): Candidate[] {
  const selected = selectSamples(samples, [ranges.sleepWindow, ranges.morning]);
  return groupBySource(selected).map(({ latest, values }) => ({
    hrv: computeMean(values),
    hrvSource: latest.source,
    hrvMethod: latest.method,
  }));
}

/** Selects the candidate whose series has the most nights in `history`, to keep one baseline. */
function selectCandidate(
  candidates: Candidate[],
  metric: HeartMetric,
  stored: Night,
  history: readonly Night[],
): Candidate | undefined {
  const countNights = (candidate: Candidate): number => {
    const seriesKey = getSeriesKey({ ...stored, ...candidate }, metric);
    return history.filter((night) => getSeriesKey(night, metric) === seriesKey).length;
  };
  return [...candidates].sort((a, b) => countNights(b) - countNights(a))[0];
}

/**
 * Returns the measured samples of the first range that has any. A sample is located by its
 * midpoint, because yesterday's resting heart rate spans that day and overlaps last night's sleep.
 */
function selectSamples<Sample extends MetricSample>(
  samples: Sample[],
  ranges: (TimeInterval | undefined)[],
): Sample[] {
  const matches = ranges.map((range) =>
    samples.filter(
      ({ startMs, endMs, value }) =>
        range && containsInstant(range, (startMs + endMs) / 2) && isMeasuredValue(value),
    ),
  );
  return matches.find((match) => match.length > 0) ?? [];
}

interface SampleGroup<Sample> {
  latest: Sample;
  values: number[];
}

function groupBySource<Sample extends MetricSample & Partial<HrvSample>>(
  samples: Sample[],
): SampleGroup<Sample>[] {
  const groups = new Map<string, SampleGroup<Sample>>();
  for (const sample of samples) {
    const key = `${sample.method}:${sample.source}`;
    const group = groups.get(key) ?? { latest: sample, values: [] };
    if (sample.endMs > group.latest.endMs) group.latest = sample;
    group.values.push(sample.value);
    groups.set(key, group);
  }
  return [...groups.values()];
}

function containsInstant({ startMs, endMs }: TimeInterval, instantMs: number): boolean {
  return instantMs >= startMs && instantMs <= endMs;
}
