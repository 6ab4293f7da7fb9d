const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const {
  listFailedNotifications,
  listJobs,
  makeJobsDue,
  runDueJobs,
  sendDuePushes,
  setUpJobContext,
} = require('../support/job-context');
const { createOrderWithPhone, createPhone, setOrderStatus } = require('../support/push-factories');

const RETRY_RESULT = { outcome: 'retry', reason: 'FCM 503: Unavailable' };
const context = setUpJobContext();

async function enqueuePush() {
  const rows = await createOrderWithPhone(context.pool);
  await setOrderStatus(context.pool, rows.order, 'Confirmed');
  return rows;
}

async function listRetryDelays() {
  return (await listJobs(context.pool)).map((job) => job.delaySeconds);
}

/** Fails `attemptCount` attempts in turn, and returns the delays in seconds that followed them. */
async function failAttempts(attemptCount) {
  const delays = [];
  for (let index = 0; index < attemptCount; index += 1) {
    await makeJobsDue(context.pool);
    await sendDuePushes(context, () => RETRY_RESULT);
    delays.push(...(await listRetryDelays()));
  }
  return delays;
}

describe('a failed push', () => {
  test('deletes a token that the gateway no longer knows', async () => {
    await enqueuePush();

    await sendDuePushes(context, () => ({ outcome: 'unregistered' }));

    assert.equal((await context.pool.query('SELECT FROM push_tokens')).rowCount, 0);
  });

  test('is not retried after a rejection', async () => {
    await enqueuePush();

    await sendDuePushes(context, () => ({ outcome: 'rejected', reason: 'FCM 403: Forbidden' }));

    assert.deepEqual(await listJobs(context.pool), []);
  });

  test('is reported without its token after a rejection', async () => {
    const { account, order } = await enqueuePush();

    await sendDuePushes(context, ({ token }) => ({ outcome: 'rejected', reason: `Bad ${token}` }));

    assert.deepEqual(await listFailedNotifications(context.pool), [
      {
        customerCode: account.customerCode,
        channel: 'android',
        subject: `Order ${order.number} confirmed`,
        reason: 'Bad [token]',
        attemptCount: 1,
      },
    ]);
  });

  test('is reported when its platform has no credentials', async () => {
    await enqueuePush();

    await runDueJobs(context, { pushClients: {} });

    const [failure] = await listFailedNotifications(context.pool);
    assert.equal(failure.reason, 'The server has no push credentials for android');
  });

  test('is retried after the delay that the gateway asks for', async () => {
    await enqueuePush();

    await sendDuePushes(context, () => ({ ...RETRY_RESULT, retryAfterSeconds: 900 }));

    assert.deepEqual(await listRetryDelays(), [900]);
  });

  test('is otherwise retried with a backoff that doubles from 10 seconds', async () => {
    await enqueuePush();

    assert.deepEqual(await failAttempts(4), [10, 20, 40, 80]);
  });

  test('is retried when the gateway does not answer', async () => {
    await enqueuePush();

    await sendDuePushes(context, () => Promise.reject(new Error('socket hang up')));

    assert.deepEqual(await listRetryDelays(), [10]);
  });

  test('is reported and no longer retried after 10 attempts', async () => {
    await enqueuePush();

    await failAttempts(10);

    const [{ reason, attemptCount }] = await listFailedNotifications(context.pool);
    assert.deepEqual({ reason, attemptCount }, { reason: RETRY_RESULT.reason, attemptCount: 10 });
    assert.deepEqual(await listJobs(context.pool), []);
  });

  test("neither blocks nor repeats another phone's push", async () => {
    const { account, order, phone: failingPhone } = await createOrderWithPhone(context.pool);
    const workingPhone = await createPhone(context.pool, account);
    await setOrderStatus(context.pool, order, 'Confirmed');
    const getResult = ({ token }) =>
      token === failingPhone.token ? RETRY_RESULT : { outcome: 'sent' };

    const firstAttempts = await sendDuePushes(context, getResult);
    await makeJobsDue(context.pool);
    const retries = await sendDuePushes(context, getResult);

    assert.ok(firstAttempts.some(({ token }) => token === workingPhone.token));
    assert.deepEqual(
      retries.map(({ token }) => token),
      [failingPhone.token],
    );
  });
});
