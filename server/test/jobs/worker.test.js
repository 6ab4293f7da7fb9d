const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { startWorker } = require('../../jobs/worker');
const { createBarrier } = require('../support/barrier');
const { SILENT_LOGGER } = require('../support/database');
const { createAnnouncement } = require('../support/factories');
const { enqueueJob, setUpJobContext } = require('../support/job-context');
const { createOrderWithPhone, createPhone, setOrderStatus } = require('../support/push-factories');
const { waitUntil } = require('../support/wait-until');

// More than all runners together can run at once, also in batches.
const BACKLOG_SIZE = 200;
const context = setUpJobContext();

/** Starts a worker whose mail and announcement pushes block until the end of test `t`. */
function startBlockedWorker(t) {
  const barrier = createBarrier();
  const orderPushes = [];
  async function sendPush(push) {
    if (push.data.type === 'order') orderPushes.push(push);
    else await barrier.wait();
    return { outcome: 'sent' };
  }
  const worker = startWorker({
    config: context.config,
    logger: SILENT_LOGGER,
    mailClient: { sendMail: barrier.wait },
    pushClients: { android: { sendPush } },
  });
  t.after(() => {
    barrier.release();
    return worker.stop();
  });
  return { barrier, orderPushes };
}

describe('the worker', () => {
  test('sends an order push while an announcement is still going out', async (t) => {
    const { account, order } = await createOrderWithPhone(context.pool);
    for (let index = 0; index < BACKLOG_SIZE; index += 1) await createPhone(context.pool, account);
    await createAnnouncement(context.pool);
    const { barrier, orderPushes } = startBlockedWorker(t);
    await barrier.reached;

    await setOrderStatus(context.pool, order, 'Dispatched');

    assert.equal((await waitUntil(() => orderPushes[0])).data.status, 'Dispatched');
  });

  test('sends an order push while the mail server does not answer', async (t) => {
    const { account, order } = await createOrderWithPhone(context.pool);
    const { barrier, orderPushes } = startBlockedWorker(t);
    for (let index = 0; index < BACKLOG_SIZE; index += 1) {
      await enqueueJob(context.pool, 'send_password_mail', {
        userId: account.authUid,
        kind: 'invitation',
      });
    }
    await barrier.reached;

    await setOrderStatus(context.pool, order, 'Confirmed');

    assert.equal((await waitUntil(() => orderPushes[0])).data.status, 'Confirmed');
  });
});
