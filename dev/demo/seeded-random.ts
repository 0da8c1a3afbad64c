export type SeededRandom = {
  /** Returns an integer from `min` to `max` inclusive. */
  nextInteger: (min: number, max: number) => number;
  nextBoolean: (probability: number) => boolean;
  /** Returns an item, with a bias toward the start of `items`. */
  pickItem: <Item>(items: readonly Item[]) => Item;
};

/** A Park-Miller generator, so that a demo log is the same on every run. */
export function createSeededRandom(seed: number): SeededRandom {
  const modulus = 2_147_483_647;
  let state = seed;
  function nextFraction(): number {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }
  return {
    nextInteger: (min, max) => min + Math.floor(nextFraction() * (max - min + 1)),
    nextBoolean: (probability) => nextFraction() < probability,
    pickItem<Item>(items: readonly Item[]) {
      return items[Math.floor(nextFraction() ** 2 * items.length)] as Item;
    },
  };
}
