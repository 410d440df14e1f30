/** Returns a number from 0 up to, but not including, 1. */
export type Random = () => number;

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;
/** Consecutive seeds give similar first values, which are discarded. */
const WARM_UP_COUNT = 3;

/** Creates the Park-Miller generator, whose products stay exact in a double, so every JavaScript engine agrees. */
export function createRandom(seed: number): Random {
  let state = (Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1;
  function getNext(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  for (let count = 0; count < WARM_UP_COUNT; count++) getNext();
  return getNext;
}
