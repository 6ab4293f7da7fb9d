const { recordDeliveryFailure } = require('../services/delivery-failures');
const { createResetToken } = require('../services/password-resets');
const { renderPasswordMail } = require('../templates/password-mail');
const { getErrorReason } = require('../utils/error-reason');

/** The token is created here and not by the request, so the job's payload never holds it. */
async function sendPasswordMail({ pool, config, mailClient }, { userId, kind }, job) {
  const reset = await createResetToken(pool, { userId, kind });
  if (!reset) return;
  const url = `${config.publicUrl}/auth/reset?token=${reset.token}`;
  const mail = renderPasswordMail({ kind, url, email: reset.email, lifetime: reset.lifetime });
  try {
    await mailClient.sendMail(mail);
  } catch (error) {
    // A spam filter's answer can quote the link, and the reason is logged and stored.
    const reason = getErrorReason(error).replaceAll(reset.token, '[token]');
    // graphile-worker retries a task that throws, with exponential backoff.
    if (!error.isPermanent && job.attempts < job.max_attempts) throw new Error(reason);
    await recordDeliveryFailure(pool, {
      userId,
      channel: 'mail',
      subject: mail.subject,
      reason,
      attemptCount: job.attempts,
    });
  }
}

module.exports = { sendPasswordMail };
