// A batch of the slowest index takes a few milliseconds without a JIT.
const BATCH_SIZE = 400;

/**
 * Caches `computeEntry(shade)` for each array of shades, by the array's identity. `addBatch` does
 * the work ahead of use in small steps, and `getEntries` completes whatever is left.
 */
export function createShadeIndex(computeEntry) {
  const entriesByShades = new WeakMap();

  function addEntries(shades, count) {
    if (!entriesByShades.has(shades)) entriesByShades.set(shades, []);
    const entries = entriesByShades.get(shades);
    const endIndex = Math.min(entries.length + count, shades.length);
    while (entries.length < endIndex) entries.push(computeEntry(shades[entries.length]));
    return entries;
  }

  return {
    addBatch: (shades) => addEntries(shades, BATCH_SIZE),
    /** Returns one entry per shade, in the order of `shades`. */
    getEntries: (shades) => addEntries(shades, shades.length),
    /** True when `getEntries` has at most one batch left to compute. */
    isReady: (shades) => shades.length - (entriesByShades.get(shades)?.length ?? 0) <= BATCH_SIZE,
  };
}
