const { EventEmitter, once } = require('node:events');

/** Callers of `wait()` block until `release()`. `reached` resolves at the first call. */
function createBarrier() {
  const events = new EventEmitter();
  const released = once(events, 'release');
  return {
    reached: once(events, 'wait'),
    release: () => events.emit('release'),
    async wait() {
      events.emit('wait');
      await released;
    },
  };
}

module.exports = { createBarrier };
