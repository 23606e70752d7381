const UINT32_RANGE = 2 ** 32;
const GOLDEN_RATIO_INCREMENT = 0x9e3779b9;
const MIXING_MULTIPLIER = 0x45d9f3b;

function mixBits(value) {
  return Math.imul(value ^ (value >>> 16), MIXING_MULTIPLIER);
}

/** Returns a generator of numbers in [0, 1) whose sequence depends only on `seed`. Not for secrets. */
export function createRandom(seed) {
  let state = mixBits(seed);
  return () => {
    state = (state + GOLDEN_RATIO_INCREMENT) >>> 0;
    return (mixBits(mixBits(mixBits(state))) >>> 0) / UINT32_RANGE;
  };
}
