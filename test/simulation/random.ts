import * as fc from 'fast-check';

const NUMBER_COUNT = 4_000;

/** A repeatable source of choices. */
export function createRandom(seed: number) {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: NUMBER_COUNT });
  let index = 0;
  const getInteger = (limit: number) => numbers[index++ % NUMBER_COUNT] % limit;
  return {
    /** From 0 up to `limit`. */
    getInteger,
    /** Undefined for an empty list. */
    pickItem: (items) => items[getInteger(items.length)],
    /** Takes `[weight, item]` pairs. */
    pickWeighted(pairs) {
      const items = pairs.flatMap(([weight, item]) => Array(weight).fill(item));
      return items[getInteger(items.length)];
    },
  };
}
