const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { assertApiError, assertColumn, assertInvalidFields } = require('../support/assertions');
const { createSignedInClient, setUpTestContext } = require('../support/context');
const { placeOrder, prepareCheckout, putCart } = require('../support/dealer-actions');
const { createAddress, createCartItems } = require('../support/factories');

const context = setUpTestContext();

async function putQuantities(quantities) {
  const { client, selection } = await prepareCheckout(context);
  const items = quantities.map((quantity) => ({ ...selection, quantity }));
  return putCart(client, items);
}

async function prepareFullCart() {
  const client = await createSignedInClient(context);
  const items = await createCartItems(context.pool, 100);
  await putCart(client, items);
  return { client, items };
}

describe("a line's quantity", () => {
  test('may be 999', async () => {
    assertColumn((await putQuantities([999])).body.data.items, 'quantity', [999]);
  });

  for (const quantities of [[1000], [0], [-1], [500, 500], [5, -1]]) {
    test(`may not be ${quantities.join(' plus ')}`, async () => {
      assertApiError(await putQuantities(quantities), 422, 'quantity_limit');
    });
  }

  for (const quantity of [1.5, '2', null]) {
    test(`is malformed as ${JSON.stringify(quantity)}`, async () => {
      assertInvalidFields(await putQuantities([quantity]), ['items']);
    });
  }
});

describe('a cart with 100 lines', () => {
  test('refuses another line and stays as it was', async () => {
    const { client, items } = await prepareFullCart();
    const previousCart = await client.getData('/cart');

    const response = await putCart(client, [...items, ...(await createCartItems(context.pool, 1))]);

    assertApiError(response, 422, 'line_limit');
    assert.deepEqual(await client.getData('/cart'), previousCart);
  });

  test('accepts more of an existing line', async () => {
    const { client, items } = await prepareFullCart();

    const response = await putCart(client, [...items, items[0]]);

    assert.equal(response.body.data.items[0].quantity, 2);
  });

  test('can be ordered', async () => {
    const { client } = await prepareFullCart();
    const address = await createAddress(context.pool, { accountId: client.account.id });

    const response = await placeOrder(client, { cartVersion: 1, addressId: address.id });

    assert.equal(response.body.data.lines.length, 100);
  });
});
