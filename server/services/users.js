const { ApiError } = require('../utils/errors');
const { verifyPassword } = require('../utils/passwords');
const { IS_ACTIVATED_SQL } = require('./sessions');

// Always returns a row. Its `email` is PostgreSQL's lower(), so that every spelling that matches
// one login shares one rate limit.
const FIND_LOGIN_SQL = `
  SELECT attempt.email, users.id, password_hash AS "passwordHash",
    ${IS_ACTIVATED_SQL} AS "isActivated"
  FROM (SELECT lower($1) AS email) attempt
  LEFT JOIN users ON lower(users.email) = attempt.email
  LEFT JOIN accounts ON accounts.auth_uid = users.id`;

/** Returns the user with this e-mail and password, or throws the reason why sign-in is refused. */
async function verifyCredentials(pool, limiter, { email, password, ipAddress }) {
  const [user] = (await pool.query(FIND_LOGIN_SQL, [email])).rows;
  const attempt = { email: user.email, ipAddress };
  await limiter.assertBelowLimit(attempt);
  if (!(await verifyPassword(password, user.passwordHash))) {
    await limiter.recordFailure(attempt);
    throw new ApiError('invalid_credentials');
  }
  // Concurrent attempts all pass the first check before any of them has failed.
  await limiter.assertBelowLimit(attempt);
  if (!user.isActivated) throw new ApiError('not_activated');
  return user;
}

module.exports = { verifyCredentials };
