const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { describe, test } = require('node:test');
const {
  assertApiError,
  assertColumn,
  assertFields,
  assertStatusCounts,
} = require('../support/assertions');
const { runConcurrently } = require('../support/concurrency');
const { createSignedInClient, setUpTestContext } = require('../support/context');
const { redeemGift } = require('../support/dealer-actions');
const { createGift, deleteRow, readRow, updateRow } = require('../support/factories');

const context = setUpTestContext();

async function prepareGift({ pointsBalance = 500, ...giftFields } = {}) {
  const client = await createSignedInClient(context, { pointsBalance });
  const defaults = { pointsCost: 200, stock: 5, maxPerRedemption: 3 };
  return { client, gift: await createGift(context.pool, { ...defaults, ...giftFields }) };
}

/** Redeems 2 with the key "key-1", which leaves 100 points and a stock of 3. */
async function prepareRedemption() {
  const { client, gift } = await prepareGift();
  return { client, gift, redemption: (await redeemGift(client, gift, 2, 'key-1')).body.data };
}

async function assertBalanceAndStock(client, gift, expected) {
  const { pointsBalance } = await client.getData('/me');
  const { stock } = await readRow(context.pool, 'gifts', gift.id);
  assert.deepEqual({ pointsBalance, stock }, expected);
}

function updateRedemption(redemption, fields) {
  return updateRow(context.pool, 'redemptions', redemption.id, fields);
}

async function getLatestRedemption(client) {
  return (await client.getData('/redemptions')).items[0];
}

test('GET /gifts lists gifts in stock first, cheapest first', async () => {
  const { client, gift: soldOutGift } = await prepareGift({ pointsCost: 1, stock: 0 });
  const expensiveGift = await createGift(context.pool, { pointsCost: 900 });
  const cheapGift = await createGift(context.pool, { pointsCost: 100 });
  const expectedIds = [cheapGift.id, expensiveGift.id, soldOutGift.id];

  const gifts = (await client.getData('/gifts')).filter(({ id }) => expectedIds.includes(id));

  assertColumn(gifts, 'id', expectedIds);
});

describe('POST /redemptions', () => {
  test('refuses a total that the dealer did not confirm', async () => {
    const { client, gift } = await prepareGift({ pointsCost: 450 });
    const body = { giftId: gift.id, quantity: 1, expectedPoints: 200 };

    const response = await client.post('/redemptions', body, { 'Idempotency-Key': 'key-1' });

    assertApiError(response, 409, 'points_cost_changed');
  });

  test('deducts the points and the stock', async () => {
    const { client, gift } = await prepareGift({ pointsBalance: 500, pointsCost: 200, stock: 5 });

    await redeemGift(client, gift, 2);

    await assertBalanceAndStock(client, gift, { pointsBalance: 100, stock: 3 });
  });

  test('adds a Requested entry to the history', async () => {
    const { client } = await prepareRedemption();

    const redemption = await getLatestRedemption(client);

    assertFields(redemption, { status: 'Requested', quantity: 2, pointsSpent: 400 });
  });

  test('accepts a quantity that meets all three limits exactly', async () => {
    const { client, gift } = await prepareGift({ pointsBalance: 600, stock: 3 });

    await redeemGift(client, gift, 3);

    await assertBalanceAndStock(client, gift, { pointsBalance: 0, stock: 0 });
  });

  for (const { quantity, code, ...state } of [
    { quantity: 3, pointsBalance: 599, stock: 5, code: 'not_enough_points' },
    { quantity: 1, pointsBalance: 500, stock: 0, code: 'out_of_stock' },
    { quantity: 2, pointsBalance: 500, stock: 1, code: 'out_of_stock' },
    { quantity: 4, pointsBalance: 900, stock: 5, code: 'quantity_limit' },
    { quantity: 0, pointsBalance: 500, stock: 5, code: 'quantity_limit' },
    { quantity: -1, pointsBalance: 500, stock: 5, code: 'quantity_limit' },
  ]) {
    test(`refuses ${quantity} with ${code} and deducts nothing`, async () => {
      const { client, gift } = await prepareGift(state);

      assertApiError(await redeemGift(client, gift, quantity), 422, code);
      await assertBalanceAndStock(client, gift, state);
    });
  }

  test('does not find an unknown gift', async () => {
    const { client } = await prepareGift();

    assertApiError(await redeemGift(client, { id: randomUUID() }, 1), 404, 'not_found');
  });

  test('30 concurrent requests of one account stop at its balance', async () => {
    const { client, gift } = await prepareGift({ pointsBalance: 500, stock: 30 });

    const responses = await runConcurrently(30, () => redeemGift(client, gift, 1));

    assertStatusCounts(responses, { 201: 2, 422: 28 });
    await assertBalanceAndStock(client, gift, { pointsBalance: 100, stock: 28 });
  });

  test('concurrent requests of 30 accounts stop at the stock', async () => {
    const gift = await createGift(context.pool, { stock: 5 });
    const clients = await runConcurrently(30, () =>
      createSignedInClient(context, { pointsBalance: 500 }),
    );

    const responses = await Promise.all(clients.map((client) => redeemGift(client, gift, 1)));

    assertStatusCounts(responses, { 201: 5, 422: 25 });
    assertFields(await readRow(context.pool, 'gifts', gift.id), { stock: 0 });
  });
});

describe('an idempotency key', () => {
  test('makes one redemption for concurrent retries', async () => {
    const { client, gift } = await prepareGift();

    const responses = await runConcurrently(10, () => redeemGift(client, gift, 1, 'key-1'));

    assertStatusCounts(responses, { 201: 1, 200: 9 });
    await assertBalanceAndStock(client, gift, { pointsBalance: 300, stock: 4 });
  });

  test('that is reused with another body is refused with the existing redemption', async () => {
    const { client, gift, redemption } = await prepareRedemption();

    const response = await redeemGift(client, gift, 1, 'key-1');

    assertApiError(response, 422, 'idempotency_key_reused');
    assert.deepEqual(response.body.data, redemption);
  });

  test('is not consumed by a refusal', async () => {
    const { client, gift } = await prepareGift();
    await redeemGift(client, gift, 99, 'key-1');

    assertFields(await redeemGift(client, gift, 1, 'key-1'), { status: 201 });
  });

  test('finds only its own redemption', async () => {
    const { client, redemption } = await prepareRedemption();

    assertFields(await client.getData('/redemptions?idempotencyKey=key-1'), {
      items: [redemption],
    });
    assertFields(await client.getData('/redemptions?idempotencyKey=key-2'), { items: [] });
  });
});

describe("the operator's UPDATE of a redemption", () => {
  for (const [oldStatus, status] of [
    ['Requested', 'Approved'],
    ['Requested', 'Dispatched'],
    ['Approved', 'Dispatched'],
  ]) {
    test(`from ${oldStatus} to ${status} refunds nothing`, async () => {
      const { client, gift, redemption } = await prepareRedemption();
      await updateRedemption(redemption, { status: oldStatus });

      await updateRedemption(redemption, { status });

      await assertBalanceAndStock(client, gift, { pointsBalance: 100, stock: 3 });
    });
  }

  for (const [oldStatus, refusedStatuses] of [
    ['Approved', ['Requested']],
    ['Dispatched', ['Requested', 'Approved', 'Rejected']],
    ['Rejected', ['Requested', 'Approved', 'Dispatched']],
  ]) {
    test(`is refused from ${oldStatus} to ${refusedStatuses.join(' or ')}`, async () => {
      const { redemption } = await prepareRedemption();
      await updateRedemption(redemption, { status: oldStatus });

      for (const status of refusedStatuses) {
        await assert.rejects(updateRedemption(redemption, { status }), /cannot change from/);
      }
    });
  }

  test('from Approved to Rejected refunds what was spent, whatever the gift costs now', async () => {
    const { client, gift, redemption } = await prepareRedemption();
    await updateRedemption(redemption, { status: 'Approved' });
    await updateRow(context.pool, 'gifts', gift.id, { pointsCost: 999 });

    await updateRedemption(redemption, { status: 'Rejected' });

    await assertBalanceAndStock(client, gift, { pointsBalance: 500, stock: 5 });
  });

  test('to Rejected refunds once, however often it runs', async () => {
    const { client, gift, redemption } = await prepareRedemption();

    await runConcurrently(3, () => updateRedemption(redemption, { status: 'Rejected' }));
    await updateRedemption(redemption, { status: 'Rejected' });

    await assertBalanceAndStock(client, gift, { pointsBalance: 500, stock: 5 });
  });

  test('to Rejected refunds the points for a deleted gift', async () => {
    const { client, gift, redemption } = await prepareRedemption();
    await deleteRow(context.pool, 'gifts', gift.id);

    await updateRedemption(redemption, { status: 'Rejected' });

    assertFields(await client.getData('/me'), { pointsBalance: 500 });
  });

  test('shows a note until the next status', async () => {
    const { client, redemption } = await prepareRedemption();

    await updateRedemption(redemption, { status: 'Approved', statusNote: 'Packing today' });
    const approved = await getLatestRedemption(client);
    await updateRedemption(redemption, { status: 'Dispatched' });
    const dispatched = await getLatestRedemption(client);

    assertColumn([approved, dispatched], 'statusNote', ['Packing today', null]);
  });
});
