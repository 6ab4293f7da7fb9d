const { ApiError } = require('./errors');
const { hashText } = require('./tokens');

function hashRequest(...values) {
  return hashText(JSON.stringify(values));
}

/** Refuses a known idempotency key that arrives with another request. `data` is what it created. */
function assertSameRequest({ storedHash, requestHash, data }) {
  if (storedHash !== requestHash) throw new ApiError('idempotency_key_reused', { data });
}

module.exports = { hashRequest, assertSameRequest };
