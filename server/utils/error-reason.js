/**
 * Returns an error's message followed by its cause's. fetch says only "fetch failed", and a failed
 * connection to a host with several addresses is an AggregateError without a message.
 */
function getErrorReason(error) {
  const cause = error.cause ?? error.errors?.[0];
  return [error.message, cause && getErrorReason(cause)].filter(Boolean).join(': ');
}

module.exports = { getErrorReason };
