const { RateLimiterPostgres } = require('rate-limiter-flexible');

/** Counters are stored in PostgreSQL, so a limit holds across server processes. */
function createRateLimiter(pool, { keyPrefix, points, duration }) {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix,
    points,
    duration,
  });
}

module.exports = { createRateLimiter };
