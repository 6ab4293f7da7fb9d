const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { beginOperatorTransaction, runConcurrently } = require('../support/concurrency');
const { setUpTestContext } = require('../support/context');
const { prepareOrder } = require('../support/dealer-actions');
const { createAccount, createOrder } = require('../support/factories');

const context = setUpTestContext();

async function createOrderNumber(fields) {
  const account = await createAccount(context.pool);
  return (await createOrder(context.pool, { accountId: account.id, ...fields })).number;
}

// Each test uses dates of its own, because the counter is shared by all accounts.
describe('an order number', () => {
  test('has the format ORD-YYYYMMDD-NNNN', async () => {
    const { order } = await prepareOrder(context);

    assert.match(order.number, /^ORD-\d{8}-\d{4}$/);
  });

  test("counts up and restarts at midnight in the company's time zone", async () => {
    const numbers = [
      await createOrderNumber({ createdAt: '2020-01-01T10:00:00Z' }),
      await createOrderNumber({ createdAt: '2020-01-01T18:29:59Z' }),
      await createOrderNumber({ createdAt: '2020-01-01T18:30:00Z' }),
    ];

    assert.deepEqual(numbers, ['ORD-20200101-0001', 'ORD-20200101-0002', 'ORD-20200102-0001']);
  });

  test('follows a change of the time zone', async (t) => {
    const transaction = await beginOperatorTransaction(t, context);
    const { id: accountId } = await createAccount(transaction);
    await transaction.query("UPDATE company_settings SET time_zone = 'America/New_York'");

    const order = await createOrder(transaction, { accountId, createdAt: '2020-02-02T03:00:00Z' });

    assert.equal(order.number, 'ORD-20200201-0001');
  });

  test('grows to five digits after 9999', async () => {
    const createdAt = '2020-03-01T10:00:00Z';
    await createOrderNumber({ createdAt });
    await context.pool.query(
      "SELECT nextval('order_number_sequence') FROM generate_series(2, 9998)",
    );

    const numbers = [
      await createOrderNumber({ createdAt }),
      await createOrderNumber({ createdAt }),
    ];

    assert.deepEqual(numbers, ['ORD-20200301-9999', 'ORD-20200301-10000']);
  });

  test('skips a number that the operator has used', async () => {
    await createOrderNumber({ number: 'ORD-20200401-0001' });

    const number = await createOrderNumber({ createdAt: '2020-04-01T10:00:00Z' });

    assert.equal(number, 'ORD-20200401-0002');
  });

  test("is unique among 20 orders that race to be the day's first", async () => {
    const { id: accountId } = await createAccount(context.pool);

    const orders = await runConcurrently(20, () =>
      createOrder(context.pool, { accountId, createdAt: '2020-05-01T10:00:00Z' }),
    );

    const numbers = new Set(orders.map(({ number }) => number));
    assert.equal(numbers.size, 20);
    for (const number of numbers) assert.match(number, /^ORD-20200501-00\d\d$/);
  });

  test('is unique among concurrent checkouts of 20 accounts', async () => {
    const results = await runConcurrently(20, () => prepareOrder(context));

    assert.equal(new Set(results.map(({ order }) => order.number)).size, 20);
  });
});
