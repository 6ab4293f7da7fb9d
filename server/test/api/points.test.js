const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { assertColumn, assertFields } = require('../support/assertions');
const { createSignedInClient, setUpTestContext } = require('../support/context');
const { redeemGift } = require('../support/dealer-actions');
const { createAccount, createGift, createOrder, updateRow } = require('../support/factories');

const context = setUpTestContext();

async function listTransactions(client) {
  return (await client.getData('/point-transactions')).items;
}

function adjustPoints(customerCode, amount, reason) {
  return context.pool.query('SELECT adjust_points($1, $2, $3)', [customerCode, amount, reason]);
}

describe('an order', () => {
  /** Signs in a new account and moves one of its orders through `statuses`. */
  async function moveNewOrder({ earnRate, subtotal, statuses }) {
    await context.pool.query('UPDATE company_settings SET points_earn_rate = $1', [earnRate]);
    const client = await createSignedInClient(context);
    const order = await createOrder(context.pool, { accountId: client.account.id, subtotal });
    for (const status of statuses) await updateRow(context.pool, 'orders', order.id, { status });
    return { client, order };
  }

  test('earns the floor of its subtotal times the rate on delivery', async () => {
    const { client } = await moveNewOrder({
      earnRate: '0.01',
      subtotal: '1799.99',
      statuses: ['Delivered'],
    });

    assertFields(await client.getData('/me'), { pointsBalance: 17 });
  });

  test('that is set to Delivered twice appears once on the statement', async () => {
    const { client, order } = await moveNewOrder({
      earnRate: '0.29',
      subtotal: '100.00',
      statuses: ['Delivered', 'Delivered'],
    });

    const transactions = await listTransactions(client);

    assertColumn(transactions, 'amount', [29]);
    assertFields(transactions[0], { kind: 'earned', reason: order.number, orderId: order.id });
  });

  for (const [description, scenario] of [
    ['at a rate of 0', { earnRate: '0', subtotal: '400.00', statuses: ['Delivered'] }],
    ['below one point', { earnRate: '0.01', subtotal: '99.99', statuses: ['Delivered'] }],
    [
      'without delivery',
      { earnRate: '1', subtotal: '400.00', statuses: ['Dispatched', 'Cancelled'] },
    ],
  ]) {
    test(`earns nothing ${description}`, async () => {
      const { client } = await moveNewOrder(scenario);

      assert.deepEqual(await listTransactions(client), []);
    });
  }
});

test('the statement lists adjustments, redemptions and refunds with the running balance', async () => {
  const client = await createSignedInClient(context);
  const gift = await createGift(context.pool, { name: 'Steel flask', pointsCost: 200 });
  await adjustPoints(client.account.customerCode, 500, 'Welcome bonus');
  const redemption = (await redeemGift(client, gift, 2)).body.data;
  await updateRow(context.pool, 'redemptions', redemption.id, { status: 'Rejected' });

  const transactions = await listTransactions(client);

  assertColumn(transactions, 'kind', ['refunded', 'spent', 'adjusted']);
  assertColumn(transactions, 'amount', [400, -400, 500]);
  assertColumn(transactions, 'balanceAfter', [500, 100, 500]);
  assertColumn(transactions, 'reason', ['Steel flask', 'Steel flask', 'Welcome bonus']);
});

describe('adjust_points()', () => {
  test('deducts a negative amount', async () => {
    const client = await createSignedInClient(context, { pointsBalance: 500 });

    await adjustPoints(client.account.customerCode, -500, 'Expired');

    assertFields(await client.getData('/me'), { pointsBalance: 0 });
  });

  test('refuses an unknown customer code', async () => {
    await assert.rejects(adjustPoints('DL-0', 5, 'Bonus'), /No account has customer_code 'DL-0'/);
  });

  for (const [description, amount, reason, expectedMessage] of [
    ['a deduction above the balance', -501, 'Expired', /has 500 points and amount is -501/],
    ['an amount of 0', 0, 'Bonus', /amount must be a non-zero number/],
    ['a blank reason', 5, ' ', /reason must have 1 to 200 characters/],
  ]) {
    test(`refuses ${description}`, async () => {
      const { customerCode } = await createAccount(context.pool, { pointsBalance: 500 });

      await assert.rejects(adjustPoints(customerCode, amount, reason), expectedMessage);
    });
  }
});
