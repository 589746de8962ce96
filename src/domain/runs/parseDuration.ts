const UNIT_SEC = [3600, 60, 1];

// English and Turkish unit names. A final number with no unit takes the next smaller one: "1h05".
const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const UNITS_PATTERN = new RegExp(
  `^(?:${NUMBER}(?:h|hrs?|hours?|sa|saat))?` +
    `(?:${NUMBER}(?:m|mins?|minutes?|dk|dak|dakika|'))?` +
    `(?:${NUMBER}(?:s|secs?|seconds?|sn|saniye|"|''))?(\\d+)?$`,
);
const CLOCK_PATTERN = /^(\d+)(?:[:., ]([0-5]\d))(?:[:., ]([0-5]\d))?$/;
const MINUTES_PATTERN = /^\d+(?:[.,]\d)?$/;

/**
 * Parses a typed duration into seconds: "45", "45,5", "45:30", "45.30", "1:05:30", "1h 5m" or
 * "1 sa 5 dk". Two fields are minutes and seconds, unless `isPlausible` accepts them only as hours
 * and minutes ("1:45" for a half marathon). Returns null for other text.
 */
export function parseDuration(
  text: string,
  isPlausible: (durationSec: number) => boolean = () => true,
): number | null {
  const normalizedText = text
    .trim()
    .replace(/[İı]/g, 'i')
    .toLowerCase()
    .replace(/[’′]/g, "'")
    .replace(/[”″]/g, '"')
    .replace(/\s*([:.,])\s*/g, '$1')
    .replace(/\s+/g, ' ');
  if (MINUTES_PATTERN.test(normalizedText)) return sumFields([undefined, normalizedText]);

  const [, first, second, third] = CLOCK_PATTERN.exec(normalizedText) ?? [];
  if (first === undefined) return parseWithUnits(normalizedText);
  const asHoursSec = sumFields([first, second, third]);
  if (third !== undefined) return asHoursSec;
  const asMinutesSec = sumFields([undefined, first, second]);
  return !isPlausible(asMinutesSec) && isPlausible(asHoursSec) ? asHoursSec : asMinutesSec;
}

function parseWithUnits(text: string): number | null {
  if (/\d \d/.test(text)) return null;
  const compactText = text.replace(/ |\.(?!\d)/g, '');
  const [, hours, minutes, seconds, remainder] = UNITS_PATTERN.exec(compactText) ?? [];
  if ((hours ?? minutes ?? seconds) === undefined) return null;
  if (remainder === undefined) return sumFields([hours, minutes, seconds]);
  if (seconds !== undefined) return null;
  return sumFields(minutes === undefined ? [hours, remainder] : [hours, minutes, remainder]);
}

/** `fields` are hours, minutes and seconds. */
function sumFields(fields: (string | undefined)[]): number {
  const totalSec = UNIT_SEC.reduce(
    (sum, unitSec, index) => sum + unitSec * Number((fields[index] ?? '0').replace(',', '.')),
    0,
  );
  return Math.round(totalSec);
}
