// The Daniels–Gilbert equations. Velocity is in m/min, and oxygen cost and VDOT in ml/kg/min.

const COST_CONSTANT = -4.6;
const COST_LINEAR = 0.182258;
const COST_QUADRATIC = 0.000104;

/** Dividing this by a velocity in m/min gives a pace in s/km, and the reverse. */
const VELOCITY_PACE_PRODUCT = 60_000;
const RACE_TIME_ITERATION_COUNT = 8;

export function computeOxygenCost(paceSecPerKm: number): number {
  const velocity = VELOCITY_PACE_PRODUCT / paceSecPerKm;
  return COST_CONSTANT + COST_LINEAR * velocity + COST_QUADRATIC * velocity ** 2;
}

/** Returns the pace, in s/km, whose oxygen cost is `fraction` of `vdot`. */
export function computePaceSecPerKm(vdot: number, fraction: number): number {
  const discriminant = COST_LINEAR ** 2 - 4 * COST_QUADRATIC * (COST_CONSTANT - vdot * fraction);
  const velocity = (Math.sqrt(discriminant) - COST_LINEAR) / (2 * COST_QUADRATIC);
  return VELOCITY_PACE_PRODUCT / velocity;
}

export function computeVdot(distanceKm: number, durationSec: number): number {
  return computeOxygenCost(durationSec / distanceKm) / computeSustainableFraction(durationSec);
}

/** Inverts `computeVdot` by fixed-point iteration: the fraction changes slowly with the duration. */
export function computeRaceTimeSec(vdot: number, distanceKm: number): number {
  let durationSec = distanceKm * computePaceSecPerKm(vdot, 1);
  for (let iteration = 0; iteration < RACE_TIME_ITERATION_COUNT; iteration += 1) {
    durationSec = distanceKm * computePaceSecPerKm(vdot, computeSustainableFraction(durationSec));
  }
  return durationSec;
}

function computeSustainableFraction(durationSec: number): number {
  const minutes = durationSec / 60;
  return (
    0.8 + 0.1894393 * Math.exp(-0.012778 * minutes) + 0.2989558 * Math.exp(-0.1932605 * minutes)
  );
}
