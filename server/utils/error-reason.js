/** A failed connection to a host with several addresses is an AggregateError without a message. */
function getErrorReason(error) {
  return error.message || error.errors?.[0].message || error.name;
}

module.exports = { getErrorReason };
