import type { LocalDate } from '../calendar/localDate';

export type Readiness = 'go' | 'easy' | 'unknown';
export type Niggle = 'none' | 'mild' | 'sore';

/** What is known about one morning: the night's measurements and the runner's own reports. */
export interface DayCheck {
  date: LocalDate;
  restingHr: number | null;
  hrv: number | null;
  sleepMin: number | null;
  sleptBadly: boolean;
  /** Null until the runner reports on this date; `none` clears an earlier niggle. */
  niggle: Niggle | null;
  readiness: Readiness;
}

/** The part of a day check that the runner enters. Omitted fields keep their stored value. */
export type DayReport = Partial<Pick<DayCheck, 'sleptBadly' | 'niggle'>>;

export type HeartMetric = 'restingHr' | 'hrv';
export type HrvMethod = 'sdnn' | 'rmssd';

/** `sleepMedian` is computed from heart-rate samples; `reported` is the device's own figure. */
export type RestingHrMethod = 'sleepMedian' | 'reported';

/** One night's measurements, dated by waking. A source and method are null with their value. */
export interface Night extends Pick<DayCheck, 'date' | 'restingHr' | 'hrv' | 'sleepMin'> {
  restingHrSource: string | null;
  restingHrMethod: RestingHrMethod | null;
  hrvSource: string | null;
  hrvMethod: HrvMethod | null;
}

export type StoredDayCheck = DayCheck & Night;

export interface TimeInterval {
  startMs: number;
  endMs: number;
}

export interface MetricSample extends TimeInterval {
  value: number;
  /** Identifies the app and device that wrote the sample. */
  source: string;
}

export interface HrvSample extends MetricSample {
  method: HrvMethod;
}

/** Raw health-store samples in any order. Heart rates are in bpm and HRV in ms. */
export interface NightSamples {
  asleep: TimeInterval[];
  /** Only needed inside sleep windows. */
  heartRate: MetricSample[];
  restingHr: MetricSample[];
  hrv: HrvSample[];
}
