// Jest's fake timers would also stop the mock server's HTTP traffic, so timers are held by delay.
const setRealTimeout = global.setTimeout;

afterEach(() => {
  global.setTimeout = setRealTimeout;
});

/** Stops the test's later timers of `heldDelayMs` from firing. Returns the function that fires them. */
export function holdTimers(heldDelayMs) {
  const setOtherTimeout = global.setTimeout;
  const heldCallbacks = [];
  global.setTimeout = (callback, delayMs, ...args) => {
    if (delayMs !== heldDelayMs) return setOtherTimeout(callback, delayMs, ...args);
    heldCallbacks.push(callback);
    return setRealTimeout(() => {});
  };
  return () => heldCallbacks.splice(0).forEach((callback) => callback());
}
