const { setTimeout } = require('node:timers/promises');

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 30000;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
async function waitUntil(getValue) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  while (!signal.aborted) {
    const value = await getValue();
    if (value) return value;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition not met within ${TIMEOUT_MS} ms: ${getValue}`);
}

module.exports = { waitUntil };
