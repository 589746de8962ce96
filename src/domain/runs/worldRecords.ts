/** Each time is just under the world record for its distance, in ascending order of distance. */
const RECORDS = [
  { distanceKm: 0.1, durationSec: 9.5 },
  { distanceKm: 0.4, durationSec: 43 },
  { distanceKm: 1, durationSec: 131 },
  { distanceKm: 5, durationSec: 755 },
  { distanceKm: 10, durationSec: 1570 },
  { distanceKm: 21.0975, durationSec: 3400 },
  { distanceKm: 42.195, durationSec: 7150 },
  { distanceKm: 100, durationSec: 21_500 },
];

/** Compares with a record time that is interpolated linearly between the listed distances. */
export function isFasterThanWorldRecord(distanceKm: number, durationSec: number): boolean {
  let shorter = { distanceKm: 0, durationSec: 0 };
  for (const longer of RECORDS) {
    if (distanceKm <= longer.distanceKm) {
      const ratio = (distanceKm - shorter.distanceKm) / (longer.distanceKm - shorter.distanceKm);
      return durationSec < shorter.durationSec + ratio * (longer.durationSec - shorter.durationSec);
    }
    shorter = longer;
  }
  return durationSec / distanceKm < shorter.durationSec / shorter.distanceKm;
}
