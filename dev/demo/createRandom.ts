export type Random = ReturnType<typeof createRandom>;

/** A Park-Miller generator, so that every seeding produces the same farm. */
export function createRandom(seed: number) {
  const modulus = 2 ** 31 - 1;
  let state = seed;

  function getFraction(): number {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }
  const getNumber = (min: number, max: number) => min + getFraction() * (max - min);
  const getInteger = (min: number, max: number) => Math.floor(getNumber(min, max + 1));

  return {
    getNumber,
    getInteger,
    hasChance: (probability: number) => getFraction() < probability,
    pickOne: <Entry>(entries: readonly [Entry, ...Entry[]]): Entry =>
      entries[getInteger(0, entries.length - 1)] ?? entries[0],
  };
}
