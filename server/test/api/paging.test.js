const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { describe, test } = require('node:test');
const { assertColumn, assertInvalidFields } = require('../support/assertions');
const { createSignedInClient, setUpTestContext } = require('../support/context');
const {
  createAnnouncement,
  createFormula,
  createGift,
  createOrder,
  insertRow,
} = require('../support/factories');

const context = setUpTestContext();

const ROW_FACTORIES = {
  '/orders': createOrder,
  '/announcements': (pool, { createdAt }) => createAnnouncement(pool, { publishedAt: createdAt }),
  '/saved-formulas': async (pool, fields) =>
    insertRow(pool, 'saved_formulas', { ...fields, ...(await createFormula(pool)) }),
  '/saved-schemes': (pool, fields) =>
    insertRow(pool, 'saved_schemes', {
      ...fields,
      name: 'Client A',
      roomTemplate: 'study',
      zoneShades: { walls: randomUUID() },
    }),
  '/redemptions': async (pool, fields) =>
    insertRow(pool, 'redemptions', {
      ...fields,
      giftId: (await createGift(pool)).id,
      quantity: 1,
      pointsSpent: 200,
    }),
  '/point-transactions': (pool, fields) =>
    insertRow(pool, 'point_transactions', {
      ...fields,
      kind: 'adjusted',
      amount: 1,
      balanceAfter: 1,
      reason: 'Bonus',
    }),
};

/** Signs in a new account, and creates a row of the list at `path` for each timestamp. */
async function createClientWithRows(path, timestamps) {
  const client = await createSignedInClient(context);
  const rows = await Promise.all(
    timestamps.map((createdAt) =>
      ROW_FACTORIES[path](context.pool, { accountId: client.account.id, createdAt }),
    ),
  );
  return { client, ids: rows.map(({ id }) => id) };
}

async function readPageIds(client, path, limit) {
  const pages = [await client.getData(`${path}?limit=${limit}`)];
  while (pages.at(-1).nextCursor) {
    pages.push(await client.getData(`${path}?limit=${limit}&cursor=${pages.at(-1).nextCursor}`));
  }
  return pages.map(({ items }) => items.map(({ id }) => id));
}

for (const path of Object.keys(ROW_FACTORIES)) {
  test(`GET ${path} pages rows that are a microsecond apart, newest first`, async () => {
    const timestamps = [4, 3, 2, 1].map(
      (microsecond) => `2020-01-01 10:00:00.00000${microsecond}Z`,
    );
    const { client, ids } = await createClientWithRows(path, timestamps);

    assert.deepEqual(await readPageIds(client, path, 2), [ids.slice(0, 2), ids.slice(2)]);
  });
}

describe('a paged list', () => {
  const TIMESTAMP = '2020-01-01 10:00:00Z';

  test('returns each of several rows with one timestamp once', async () => {
    const { client, ids } = await createClientWithRows('/orders', Array(5).fill(TIMESTAMP));

    const pageIds = await readPageIds(client, '/orders', 2);

    assert.deepEqual(pageIds.flat().sort(), ids.sort());
  });

  test('repeats no row when a newer one arrives between pages', async () => {
    const { client, ids } = await createClientWithRows('/orders', ['2020-01-03', '2020-01-02']);
    const { nextCursor } = await client.getData('/orders?limit=1');
    await createOrder(context.pool, { accountId: client.account.id });

    const { items } = await client.getData(`/orders?cursor=${nextCursor}`);

    assertColumn(items, 'id', [ids[1]]);
  });

  for (const [query, expectedCount] of [
    ['', 20],
    ['?limit=100', 100],
  ]) {
    test(`returns ${expectedCount} rows for /orders${query}`, async () => {
      const { client } = await createClientWithRows('/orders', Array(101).fill(TIMESTAMP));

      const { items } = await client.getData(`/orders${query}`);

      assert.equal(items.length, expectedCount);
    });
  }

  for (const query of ['limit=0', 'limit=101', 'limit=1.5', 'limit=1&limit=2', 'cursor=page-2']) {
    test(`refuses ${query}`, async () => {
      const client = await createSignedInClient(context);

      assertInvalidFields(await client.get(`/orders?${query}`), [query.split('=')[0]]);
    });
  }
});
