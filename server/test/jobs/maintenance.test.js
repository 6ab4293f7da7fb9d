const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { createAccount, insertRow } = require('../support/factories');
const {
  enqueueJob,
  runDueJobs,
  sendDuePushes,
  setUpJobContext,
} = require('../support/job-context');
const { createOrderWithPhone, setOrderStatus } = require('../support/push-factories');

const DAY_MS = 24 * 60 * 60 * 1000;
const context = setUpJobContext();

/** Inserts `rows` for one user, runs the pruning job and returns the table's remaining rows. */
async function pruneRows(table, rows) {
  const { authUid: userId } = await createAccount(context.pool);
  for (const row of rows) await insertRow(context.pool, table, { userId, ...row });
  await enqueueJob(context.pool, 'prune_expired_rows');
  await runDueJobs(context);
  return (await context.pool.query(`SELECT * FROM ${table}`)).rows;
}

/** Enqueues a push and locks its job as a worker would have, `lockAge` ago. */
async function createLockedPush(lockAge) {
  const { order } = await createOrderWithPhone(context.pool);
  await setOrderStatus(context.pool, order, 'Confirmed');
  await context.pool.query(
    `UPDATE graphile_worker._private_jobs
     SET locked_by = gen_random_uuid(), locked_at = now() - $1::interval WHERE locked_at IS NULL`,
    [lockAge],
  );
}

describe('prune_expired_rows', () => {
  test('deletes expired sessions only', async () => {
    const rows = await pruneRows('sessions', [
      { refreshTokenHash: 'expired', expiresAt: 'yesterday' },
      { refreshTokenHash: 'live', expiresAt: 'infinity' },
    ]);

    assert.deepEqual(
      rows.map((row) => row.refresh_token_hash),
      ['live'],
    );
  });

  test('deletes expired reset tokens only', async () => {
    const rows = await pruneRows('password_reset_tokens', [
      { tokenHash: 'expired', expiresAt: 'yesterday' },
      { tokenHash: 'valid', expiresAt: 'infinity' },
    ]);

    assert.deepEqual(
      rows.map((row) => row.token_hash),
      ['valid'],
    );
  });

  test('deletes delivery failures after 30 days', async () => {
    const failures = [29, 31].map((dayCount) => ({
      subject: `${dayCount} days old`,
      failedAt: new Date(Date.now() - dayCount * DAY_MS),
      channel: 'mail',
      reason: 'No such user',
      attemptCount: 1,
    }));

    const rows = await pruneRows('delivery_failures', failures);

    assert.deepEqual(
      rows.map((row) => row.subject),
      ['29 days old'],
    );
  });
});

describe('unlock_abandoned_jobs', () => {
  test('releases a job that a killed process locked 6 minutes ago', async () => {
    await createLockedPush('6 minutes');

    await enqueueJob(context.pool, 'unlock_abandoned_jobs');

    assert.equal((await sendDuePushes(context)).length, 1);
  });

  test('leaves a job that has been running for 4 minutes', async () => {
    await createLockedPush('4 minutes');

    await enqueueJob(context.pool, 'unlock_abandoned_jobs');

    assert.equal((await sendDuePushes(context)).length, 0);
  });
});
