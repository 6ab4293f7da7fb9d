const { ApiError } = require('../utils/errors');
const { hashText } = require('../utils/tokens');
const { createRateLimiter } = require('./rate-limits');

const WINDOW_SECONDS = 15 * 60;
const MAX_FAILURES_PER_LOGIN = 10;
const MAX_FAILURES_PER_IP_ADDRESS = 200;

/** Counts failed sign-ins per e-mail and IP address, and per IP address. */
function createSignInLimiter(pool) {
  const loginLimiter = createRateLimiter(pool, {
    keyPrefix: 'sign-in-login',
    points: MAX_FAILURES_PER_LOGIN,
    duration: WINDOW_SECONDS,
  });
  const ipAddressLimiter = createRateLimiter(pool, {
    keyPrefix: 'sign-in-ip',
    points: MAX_FAILURES_PER_IP_ADDRESS,
    duration: WINDOW_SECONDS,
  });

  function getCounters({ email, ipAddress }) {
    return [
      { limiter: loginLimiter, key: hashText(`${email} ${ipAddress}`) },
      { limiter: ipAddressLimiter, key: hashText(`${ipAddress}`) },
    ];
  }

  return {
    async assertBelowLimit(attempt) {
      for (const { limiter, key } of getCounters(attempt)) {
        const counter = await limiter.get(key);
        if (counter?.remainingPoints === 0) throw new ApiError('rate_limited');
      }
    },

    async recordFailure(attempt) {
      for (const { limiter, key } of getCounters(attempt)) {
        const counter = await limiter.penalty(key);
        if (counter.consumedPoints > limiter.points) throw new ApiError('rate_limited');
      }
    },
  };
}

module.exports = { createSignInLimiter };
