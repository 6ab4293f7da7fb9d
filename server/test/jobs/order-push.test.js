const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { savePushToken } = require('../../services/sessions');
const { createAccount } = require('../support/factories');
const { listJobs, sendDuePushes, setUpJobContext } = require('../support/job-context');
const { createOrderWithPhone, createPhone, setOrderStatus } = require('../support/push-factories');

const context = setUpJobContext();

describe('an order status change', () => {
  for (const [status, body] of [
    ['Confirmed', "We've confirmed your order and are getting it ready."],
    ['Dispatched', 'Your order is on its way.'],
    ['Delivered', 'Your order has been delivered.'],
    ['Cancelled', 'Your order has been cancelled.'],
  ]) {
    test(`to ${status} is pushed with the order's number and id`, async () => {
      const { order, phone } = await createOrderWithPhone(context.pool);

      await setOrderStatus(context.pool, order, status);

      assert.deepEqual(await sendDuePushes(context), [
        {
          platform: phone.platform,
          token: phone.token,
          title: `Order ${order.number} ${status.toLowerCase()}`,
          body,
          data: { type: 'order', orderId: order.id, status },
        },
      ]);
    });
  }

  test("reaches each of the account's phones through its own gateway, and no others", async () => {
    const { account, order, phone } = await createOrderWithPhone(context.pool);
    const iosPhone = await createPhone(context.pool, account, { platform: 'ios' });
    await createPhone(context.pool, await createAccount(context.pool));

    await setOrderStatus(context.pool, order, 'Confirmed');

    const pushes = await sendDuePushes(context);
    assert.deepEqual(pushes.map(({ platform, token }) => [platform, token]).sort(), [
      ['android', phone.token],
      ['ios', iosPhone.token],
    ]);
  });

  for (const [title, accountFields] of [
    ['has turned order notifications off', { notifyOrders: false }],
    ['is deactivated', { active: false }],
    ['has requested deletion', { deletionRequestedAt: 'now' }],
  ]) {
    test(`enqueues nothing when the account ${title}`, async () => {
      const { order } = await createOrderWithPhone(context.pool, accountFields);

      await setOrderStatus(context.pool, order, 'Confirmed');

      assert.deepEqual(await listJobs(context.pool), []);
    });
  }

  test('enqueues nothing for an expired session', async () => {
    const { order } = await createOrderWithPhone(context.pool);
    await context.pool.query('UPDATE sessions SET expires_at = now()');

    await setOrderStatus(context.pool, order, 'Confirmed');

    assert.deepEqual(await listJobs(context.pool), []);
  });

  test('enqueues nothing when the status is the same', async () => {
    const { order } = await createOrderWithPhone(context.pool);

    await setOrderStatus(context.pool, order, 'Submitted');

    assert.deepEqual(await listJobs(context.pool), []);
  });

  test('enqueues nothing when its transaction rolls back', async (t) => {
    const { order } = await createOrderWithPhone(context.pool);
    const client = await context.pool.connect();
    t.after(() => client.release());

    await client.query('BEGIN');
    await setOrderStatus(client, order, 'Confirmed');
    await client.query('ROLLBACK');

    assert.deepEqual(await listJobs(context.pool), []);
  });

  test('is not pushed to a phone that signed out meanwhile', async () => {
    const { order, phone } = await createOrderWithPhone(context.pool);
    await setOrderStatus(context.pool, order, 'Confirmed');

    await context.pool.query('DELETE FROM sessions WHERE id = $1', [phone.sessionId]);

    assert.deepEqual(await sendDuePushes(context), []);
  });

  test('is not pushed to a phone that moved to another account meanwhile', async () => {
    const { sessionId } = await createPhone(context.pool, await createAccount(context.pool));
    const { order, phone } = await createOrderWithPhone(context.pool);
    await setOrderStatus(context.pool, order, 'Confirmed');

    await savePushToken(context.pool, sessionId, phone);

    assert.deepEqual(await sendDuePushes(context), []);
  });
});
