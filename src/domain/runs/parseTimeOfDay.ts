const TIME_PATTERN = /^(\d{1,2}?)(?:\s*[:., ]?\s*([0-5]\d))?\s*(?:([ap])\.?m?\.?)?$/;

/** Parses "7", "730", "07.30", "19:30" or "7:30 pm" into minutes after midnight, or returns null. */
export function parseTimeOfDay(text: string): number | null {
  const [, hourText, minuteText = '0', meridiem] =
    TIME_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  const hour = Number(hourText);
  const isValidHour = meridiem ? hour >= 1 && hour <= 12 : hour <= 23;
  if (!isValidHour) return null;
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  return hourOfDay * 60 + Number(minuteText);
}
