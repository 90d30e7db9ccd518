const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export type Random = ReturnType<typeof createRandom>;

/** A Lehmer generator. The same positive integer `seed` gives the same sequence on every engine. */
export function createRandom(seed: number) {
  if (!Number.isInteger(seed) || seed < 1 || seed >= MODULUS) {
    throw new RangeError(`seed ${seed} is not an integer in 1..${MODULUS - 1}`);
  }
  let state = seed;

  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** Both bounds are inclusive. */
  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  const getHexGroup = () => getInteger(0, 0xffff).toString(16).padStart(4, "0");

  return {
    getFraction,
    getInteger,
    /** Log-uniform: values near `min` are common and values near `max` are rare. */
    getSkewedInteger: (min: number, max: number) =>
      Math.floor(min * ((max + 1) / min) ** getFraction()),
    getBoolean: (probability: number) => getFraction() < probability,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)] as Item,
    /** Has the length and the random order of a UUID. */
    generateId: () => "xx-x-x-x-xxx".replace(/x/g, getHexGroup),
  };
}
