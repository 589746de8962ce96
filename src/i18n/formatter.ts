import { createDateFormatter, type DateFormatter } from './dateFormatter';
import type { Language } from './language';
import { convertFromKm, getKmPerUnit, type DistanceUnit } from '@/domain/units/distance';

export interface Formatter extends DateFormatter {
  language: Language;
  unit: DistanceUnit;
  /** `km`, `mi`, or `mil` in Turkish. */
  unitLabel: string;
  /** `/km` */
  paceUnitLabel: string;
  /** `9.6`, or `9,6` in Turkish. Trailing zeros are kept up to `minFractionDigits`. */
  formatNumber: (value: number, maxFractionDigits?: number, minFractionDigits?: number) => string;
  /** `12%`, or `%12` in Turkish. `percent` is on the 0–100 scale. */
  formatPercent: (percent: number, maxFractionDigits?: number) => string;
  /** `9.6`, converted to `unit`. */
  formatDistanceValue: (
    distanceKm: number,
    maxFractionDigits?: number,
    minFractionDigits?: number,
  ) => string;
  /** `9.6 km` */
  formatDistance: (distanceKm: number, maxFractionDigits?: number) => string;
  /** `5:05`, converted to `unit`. */
  formatPace: (secPerKm: number) => string;
  /** `5:05–5:15` */
  formatPaceRange: (fastSecPerKm: number, slowSecPerKm: number) => string;
  /** `23:41` or `1:23:33` */
  formatElapsedTime: (durationSec: number) => string;
  /** `3:52`, in hours and minutes. */
  formatHoursMinutes: (durationSec: number) => string;
  /** `51 min` or `1 h 12 min` */
  formatDuration: (durationSec: number) => string;
  /** Upper-cases by the language's rules: Turkish `i` becomes `İ`. */
  toUpperCase: (text: string) => string;
}

const UNIT_LABELS = {
  en: { km: 'km', mi: 'mi', hour: 'h', minute: 'min' },
  tr: { km: 'km', mi: 'mil', hour: 'sa', minute: 'dk' },
} as const;

const numberFormats = new Map<string, Intl.NumberFormat>();

// Constructing an Intl.NumberFormat costs far more than using one, and lists format many numbers.
function getNumberFormat(
  language: Language,
  maximumFractionDigits: number,
  minimumFractionDigits: number,
): Intl.NumberFormat {
  const key = `${language}:${maximumFractionDigits}:${minimumFractionDigits}`;
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat(language, { maximumFractionDigits, minimumFractionDigits });
  numberFormats.set(key, numberFormat);
  return numberFormat;
}

/** Formats a whole count as `quotient:remainder` in base 60, such as 305 as `5:05`. */
function formatBase60(count: number): string {
  return `${Math.floor(count / 60)}:${String(count % 60).padStart(2, '0')}`;
}

function formatElapsedTime(durationSec: number): string {
  const totalSec = Math.round(durationSec);
  if (totalSec < 3600) return formatBase60(totalSec);
  return `${Math.floor(totalSec / 3600)}:${formatBase60(totalSec % 3600).padStart(5, '0')}`;
}

export function createFormatter(language: Language, unit: DistanceUnit): Formatter {
  const labels = UNIT_LABELS[language];

  const formatNumber: Formatter['formatNumber'] = (value, maxDigits = 1, minDigits = 0) =>
    getNumberFormat(language, maxDigits, minDigits).format(value);
  const formatDistanceValue: Formatter['formatDistanceValue'] = (km, maxDigits, minDigits) =>
    formatNumber(convertFromKm(km, unit), maxDigits, minDigits);
  const formatPace = (secPerKm: number): string =>
    formatBase60(Math.round(secPerKm * getKmPerUnit(unit)));

  function formatDuration(durationSec: number): string {
    const totalMin = Math.round(durationSec / 60);
    const hours = `${Math.floor(totalMin / 60)} ${labels.hour}`;
    const minutes = `${totalMin % 60} ${labels.minute}`;
    if (totalMin < 60) return minutes;
    return totalMin % 60 === 0 ? hours : `${hours} ${minutes}`;
  }

  return {
    ...createDateFormatter(language),
    language,
    unit,
    unitLabel: labels[unit],
    paceUnitLabel: `/${labels[unit]}`,
    formatNumber,
    formatPercent: (percent, maxDigits = 0) => {
      const digits = formatNumber(percent, maxDigits);
      return language === 'tr' ? `%${digits}` : `${digits}%`;
    },
    formatDistanceValue,
    formatDistance: (km, maxDigits) => `${formatDistanceValue(km, maxDigits)} ${labels[unit]}`,
    formatPace,
    formatPaceRange: (fast, slow) => `${formatPace(fast)}–${formatPace(slow)}`,
    formatElapsedTime,
    formatHoursMinutes: (durationSec) => formatBase60(Math.round(durationSec / 60)),
    formatDuration,
    toUpperCase: (text) => text.toLocaleUpperCase(language),
  };
}
