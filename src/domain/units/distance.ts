export type DistanceUnit = 'km' | 'mi';

export const METERS_PER_KM = 1000;
const KM_PER_MILE = 1.609344;

export function getKmPerUnit(unit: DistanceUnit): number {
  return unit === 'mi' ? KM_PER_MILE : 1;
}

export function convertFromKm(distanceKm: number, unit: DistanceUnit): number {
  return distanceKm / getKmPerUnit(unit);
}

export function convertToKm(distance: number, unit: DistanceUnit): number {
  return distance * getKmPerUnit(unit);
}
