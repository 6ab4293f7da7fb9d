const { runTransaction } = require('../config/database');
const { hashPassword } = require('../utils/passwords');
const { createRandomToken, hashText } = require('../utils/tokens');
const { createRateLimiter } = require('./rate-limits');

const MAX_MAILS_PER_HOUR = 5;
// PostgreSQL intervals, which the mail also quotes.
const TOKEN_LIFETIMES = { reset: '1 hour', invitation: '7 days' };

function createResetMailLimiter(pool) {
  return createRateLimiter(pool, {
    keyPrefix: 'reset-mail',
    points: MAX_MAILS_PER_HOUR,
    duration: 60 * 60,
  });
}

/** Enqueues a reset mail. A known and an unknown `email` run the same statements. */
async function requestPasswordReset(pool, limiter, email) {
  // PostgreSQL's lower() makes every spelling that matches one login share one counter.
  const [login] = (await pool.query('SELECT lower($1) AS email', [email])).rows;
  const counter = await limiter.penalty(hashText(login.email));
  if (counter.consumedPoints > MAX_MAILS_PER_HOUR) return;
  await pool.query(
    `SELECT graphile_worker.add_job(
       'send_password_mail', json_build_object('userId', id, 'kind', 'reset')
     )
     FROM users WHERE lower(email) = $1`,
    [login.email],
  );
}

/** Returns `{ token, email, lifetime }`, or null if the user does not exist. Only a hash is stored. */
async function createResetToken(pool, { userId, kind }) {
  const token = createRandomToken();
  const lifetime = TOKEN_LIFETIMES[kind];
  const { rows } = await pool.query(
    `INSERT INTO password_reset_tokens (token_hash, user_id, expires_at)
     SELECT $2, id, now() + $3 FROM users WHERE id = $1
     RETURNING (SELECT email FROM users WHERE id = $1)`,
    [userId, hashText(token), lifetime],
  );
  return rows.length === 0 ? null : { token, email: rows[0].email, lifetime };
}

/** Returns the `{ id, email }` of an unused, unexpired token's user. It does not use the token. */
async function findUserByResetToken(database, token) {
  const { rows } = await database.query(
    `SELECT users.id, email FROM password_reset_tokens JOIN users ON users.id = user_id
     WHERE token_hash = $1 AND expires_at > now()`,
    [hashText(token)],
  );
  return rows[0];
}

/** Sets the password and revokes every link and session. Returns false if `token` was used first. */
async function resetPassword(pool, { userId, token, password }) {
  const passwordHash = await hashPassword(password);
  return runTransaction(pool, async (client) => {
    // Lock the user row to serialize concurrent resets, also those with different tokens.
    await client.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
    if (!(await findUserByResetToken(client, token))) return false;
    await client.query('UPDATE users SET password_hash = $2 WHERE id = $1', [userId, passwordHash]);
    await client.query('DELETE FROM password_reset_tokens WHERE user_id = $1', [userId]);
    await client.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
    return true;
  });
}

module.exports = {
  createResetMailLimiter,
  requestPasswordReset,
  createResetToken,
  findUserByResetToken,
  resetPassword,
};
