/** Adds a row to the operator's failed_notifications view, unless the login was erased meanwhile. */
async function recordDeliveryFailure(pool, { userId, channel, subject, reason, attemptCount }) {
  await pool.query(
    `INSERT INTO delivery_failures (user_id, channel, subject, reason, attempt_count)
     SELECT id, $2, $3, $4, $5 FROM users WHERE id = $1`,
    [userId, channel, subject, reason, attemptCount],
  );
}

module.exports = { recordDeliveryFailure };
