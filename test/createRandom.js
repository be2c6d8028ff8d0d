/** A seeded generator (Park–Miller), so that generated data is the same on every run. */
export function createRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 7919 + 104_729) % modulus;

  function nextFloat() {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }

  /** From `minimum` to `maximum`, inclusive. */
  function nextInteger(minimum, maximum) {
    return minimum + Math.floor(nextFloat() * (maximum - minimum + 1));
  }

  function pickItem(items) {
    return items[nextInteger(0, items.length - 1)];
  }

  return {nextFloat, nextInteger, pickItem};
}
