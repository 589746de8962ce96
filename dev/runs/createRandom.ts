const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;
const SEED_SCRAMBLER = 2_654_435_761;

/** Returns a Lehmer generator of numbers between -1 and 1 for the integer `seed`. */
export function createRandom(seed: number): () => number {
  // Consecutive seeds would otherwise start with nearly equal values.
  let state = ((Math.imul(seed, SEED_SCRAMBLER) >>> 0) % (MODULUS - 1)) + 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return (2 * state) / MODULUS - 1;
  };
}
