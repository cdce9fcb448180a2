const MODULUS = 2 ** 31 - 1;

/** A repeatable generator of nearly normal values with mean 0 and standard deviation 1. */
export function createNoise(seed: number): () => number {
  let state = seed;
  const getUniform = (): number => {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  };
  return () => 2 * (getUniform() + getUniform() + getUniform()) - 3;
}
