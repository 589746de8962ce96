import { METERS_PER_KM } from '../units/distance';
import type { TrackPoint } from './track';
import type { PaceProfile } from './types';

export const PROFILE_BIN_M = 100;

/** Sparser samples would smooth short repeats away. */
const MAX_MEAN_INTERVAL_M = 125;

/** Returns null where the samples are too sparse. Drops the remainder after the last whole bin. */
export function buildPaceProfile(track: TrackPoint[]): PaceProfile | null {
  const totalM = track.at(-1)?.distanceM ?? 0;
  if (totalM / track.length > MAX_MEAN_INTERVAL_M) return null;

  const profile: PaceProfile = [];
  let binStartSec = 0;
  let binEndM = PROFILE_BIN_M;
  let hasGpsJump = false;
  let previous: TrackPoint | undefined;
  for (const point of track) {
    const start = previous ?? point;
    const isJump = point.jumpDistanceM > start.jumpDistanceM;
    hasGpsJump ||= isJump;
    while (point.distanceM >= binEndM) {
      const ratio = (binEndM - start.distanceM) / (point.distanceM - start.distanceM);
      const binEndSec = start.movingSec + ratio * (point.movingSec - start.movingSec);
      const paceSecPerKm = ((binEndSec - binStartSec) * METERS_PER_KM) / PROFILE_BIN_M;
      profile.push(hasGpsJump ? null : Math.round(paceSecPerKm));
      binStartSec = binEndSec;
      binEndM += PROFILE_BIN_M;
      hasGpsJump = isJump;
    }
    previous = point;
  }
  return profile;
}
