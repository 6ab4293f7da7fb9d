const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { assertApiError, assertColumn, assertStatusCounts } = require('../support/assertions');
const {
  beginOperatorTransaction,
  commitWhenBlocked,
  runConcurrently,
  waitUntilBlocked,
} = require('../support/concurrency');
const { createSignedInClient, setUpTestContext } = require('../support/context');
const { prepareOrder } = require('../support/dealer-actions');
const { createOrder, updateRow } = require('../support/factories');

const context = setUpTestContext();

const NEXT_STATUSES = {
  Submitted: ['Confirmed', 'Dispatched', 'Delivered', 'Cancelled'],
  Confirmed: ['Dispatched', 'Delivered', 'Cancelled'],
  Dispatched: ['Delivered', 'Cancelled'],
  Delivered: [],
  Cancelled: [],
};

function updateOrder(order, fields, database = context.pool) {
  return updateRow(database, 'orders', order.id, fields);
}

async function createOrderInStatus(status) {
  const client = await createSignedInClient(context);
  const order = await createOrder(context.pool, { accountId: client.account.id, status });
  return { client, order };
}

async function getEvents(client, order) {
  return (await client.getData(`/orders/${order.id}`)).events;
}

function cancelOrder(client, order) {
  return client.post(`/orders/${order.id}/cancel`);
}

describe("the operator's UPDATE of an order", () => {
  for (const [oldStatus, allowedStatuses] of Object.entries(NEXT_STATUSES)) {
    for (const status of allowedStatuses) {
      test(`records the step from ${oldStatus} to ${status}, and no other`, async () => {
        const { client, order } = await createOrderInStatus(oldStatus);

        await updateOrder(order, { status });

        assertColumn(await getEvents(client, order), 'status', [oldStatus, status]);
      });
    }

    const refusedStatuses = Object.keys(NEXT_STATUSES).filter(
      (status) => status !== oldStatus && !allowedStatuses.includes(status),
    );
    for (const status of refusedStatuses) {
      test(`is refused from ${oldStatus} to ${status}`, async () => {
        const { order } = await createOrderInStatus(oldStatus);

        await assert.rejects(updateOrder(order, { status }), {
          message: new RegExp(
            `^Order ${order.number} cannot change from ${oldStatus} to ${status}`,
          ),
        });
      });
    }
  }

  test('to a misspelt status names the allowed ones', async () => {
    const { order } = await createOrderInStatus('Dispatched');

    await assert.rejects(
      updateOrder(order, { status: 'delivered' }),
      /one of Delivered, Cancelled/,
    );
  });

  test('to the same status records nothing', async () => {
    const { client, order } = await createOrderInStatus('Delivered');

    await updateOrder(order, { status: 'Delivered' });

    assertColumn(await getEvents(client, order), 'status', ['Delivered']);
  });

  test('keeps the steps of one transaction in order', async (t) => {
    const { client, order } = await prepareOrder(context);
    const transaction = await beginOperatorTransaction(t, context);
    const statuses = ['Confirmed', 'Dispatched', 'Delivered'];

    for (const status of statuses) await updateOrder(order, { status }, transaction);
    await transaction.query('COMMIT');

    assertColumn(await getEvents(client, order), 'status', ['Submitted', ...statuses]);
  });
});

describe('a status note', () => {
  test('appears on its own step only', async () => {
    const { client, order } = await createOrderInStatus('Submitted');

    await updateOrder(order, { status: 'Dispatched', statusNote: ' Van 12, by 4 pm ' });
    await updateOrder(order, { status: 'Delivered' });

    assertColumn(await getEvents(client, order), 'note', [null, 'Van 12, by 4 pm', null]);
  });

  for (const [description, statusNote, expectedNote] of [
    ['can be corrected without a status change', 'Van 14', 'Van 14'],
    ['is removed by an empty note', '', null],
  ]) {
    test(description, async () => {
      const { client, order } = await createOrderInStatus('Submitted');
      await updateOrder(order, { status: 'Dispatched', statusNote: 'Van 12' });

      await updateOrder(order, { statusNote });

      assertColumn(await getEvents(client, order), 'note', [null, expectedNote]);
    });
  }

  test('is refused above 500 characters', async () => {
    const { order } = await createOrderInStatus('Submitted');

    await assert.rejects(updateOrder(order, { status: 'Confirmed', statusNote: 'x'.repeat(501) }), {
      constraint: 'status_note_must_be_at_most_500_characters',
    });
  });
});

describe('POST /orders/:id/cancel', () => {
  test('cancels a Submitted order', async () => {
    const { client, order } = await prepareOrder(context);

    const response = await cancelOrder(client, order);

    assert.equal(response.body.data.status, 'Cancelled');
    assertColumn(response.body.data.events, 'status', ['Submitted', 'Cancelled']);
  });

  for (const status of ['Confirmed', 'Dispatched', 'Delivered']) {
    test(`refuses a ${status} order`, async () => {
      const { client, order } = await createOrderInStatus(status);

      assertApiError(await cancelOrder(client, order), 409, 'not_cancellable');
    });
  }

  test('records one step for concurrent retries', async () => {
    const { client, order } = await createOrderInStatus('Submitted');

    const responses = await runConcurrently(5, () => cancelOrder(client, order));

    assertStatusCounts(responses, { 200: 5 });
    assertColumn(await getEvents(client, order), 'status', ['Submitted', 'Cancelled']);
  });

  test("loses to the operator's confirm that it had to wait for", async (t) => {
    const { client, order } = await createOrderInStatus('Submitted');
    const transaction = await beginOperatorTransaction(t, context);
    await updateOrder(order, { status: 'Confirmed' }, transaction);

    const response = await commitWhenBlocked(context.pool, transaction, cancelOrder(client, order));

    assertApiError(response, 409, 'not_cancellable');
    assertColumn(await getEvents(client, order), 'status', ['Submitted', 'Confirmed']);
  });

  test("wins over the operator's confirm that queued behind it", async (t) => {
    const { client, order } = await createOrderInStatus('Submitted');
    const lockHolder = await beginOperatorTransaction(t, context);
    await lockHolder.query('SELECT FROM orders WHERE id = $1 FOR UPDATE', [order.id]);
    const cancellation = cancelOrder(client, order);
    await waitUntilBlocked(context.pool, 1);
    const confirmation = assert.rejects(updateOrder(order, { status: 'Confirmed' }), /is final/);
    await waitUntilBlocked(context.pool, 2);

    await Promise.all([lockHolder.query('COMMIT'), cancellation, confirmation]);

    assertColumn(await getEvents(client, order), 'status', ['Submitted', 'Cancelled']);
  });
});
