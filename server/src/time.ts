export const MINUTE_SEC = 60;
export const HOUR_SEC = 60 * MINUTE_SEC;
export const DAY_SEC = 24 * HOUR_SEC;

export function addSeconds(instant: Date, durationSec: number): Date {
  return new Date(instant.getTime() + durationSec * 1000);
}
