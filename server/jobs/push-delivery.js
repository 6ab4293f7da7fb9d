const { recordDeliveryFailure } = require('../services/delivery-failures');
const { getErrorReason } = require('../utils/error-reason');

const MAX_ATTEMPT_COUNT = 10;
const FIRST_BACKOFF_SECONDS = 10;

/**
 * What a push client's `sendPush({ token, title, body, data })` resolves to. A client throws when
 * the gateway gave no answer.
 *
 * @typedef {object} PushResult
 * @property {'sent' | 'unregistered' | 'rejected' | 'retry'} outcome
 * @property {string} [reason]
 * @property {number} [retryAfterSeconds] Replaces the exponential backoff.
 */

/** @returns {Promise<PushResult>} */
async function attemptPush(pushClients, { platform, token }, message) {
  const client = pushClients[platform];
  if (!client) {
    return { outcome: 'rejected', reason: `The server has no push credentials for ${platform}` };
  }
  try {
    return await client.sendPush({ token, ...message });
  } catch (error) {
    return { outcome: 'retry', reason: getErrorReason(error) };
  }
}

/**
 * Sends `message` to one phone. If that fails, it deletes the token, enqueues `taskName` with
 * `payload` again, or records the failure.
 */
async function deliverPush({ pool, pushClients }, { taskName, payload, recipient, message }) {
  const { pushTokenId, attemptCount = 1 } = payload;
  const { outcome, reason, retryAfterSeconds } = await attemptPush(pushClients, recipient, message);
  if (outcome === 'sent') return;

  if (outcome === 'unregistered') {
    await pool.query('DELETE FROM push_tokens WHERE id = $1', [pushTokenId]);
  } else if (outcome === 'retry' && attemptCount < MAX_ATTEMPT_COUNT) {
    // A new job, because a task cannot choose the delay of graphile-worker's own retry.
    await pool.query(
      'SELECT graphile_worker.add_job($1, $2, run_at => now() + make_interval(secs => $3))',
      [
        taskName,
        { ...payload, attemptCount: attemptCount + 1 },
        retryAfterSeconds ?? FIRST_BACKOFF_SECONDS * 2 ** (attemptCount - 1),
      ],
    );
  } else {
    await recordDeliveryFailure(pool, {
      userId: recipient.userId,
      channel: recipient.platform,
      subject: message.title,
      reason: reason.replaceAll(recipient.token, '[token]'),
      attemptCount,
    });
  }
}

module.exports = { deliverPush };
