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
const { prepareCheckout, putCart } = require('../support/dealer-actions');
const {
  createCartItems,
  createFormula,
  createPackSize,
  deleteRow,
  updateRow,
  withdrawFormula,
} = require('../support/factories');
const { FORMULA_WITHDRAWALS } = require('../support/withdrawals');

const context = setUpTestContext();

describe('GET /cart', () => {
  test('is empty for a new account', async () => {
    const client = await createSignedInClient(context);

    const cart = await client.getData('/cart');

    assert.deepEqual(cart, { version: 0, items: [], subtotal: '0.00', tax: '0.00', total: '0.00' });
  });

  for (const { description, applyWithdrawal } of FORMULA_WITHDRAWALS) {
    test(`keeps a line as unavailable when ${description}`, async () => {
      const { client, selection } = await prepareCheckout(context);

      await applyWithdrawal(context.pool, selection);

      assertColumn((await client.getData('/cart')).items, 'isAvailable', [false]);
    });
  }

  for (const [table, idField] of [
    ['shades', 'shadeId'],
    ['products', 'productId'],
    ['pack_sizes', 'packSizeId'],
  ]) {
    test(`loses the line and takes a new version after a deletion from ${table}`, async () => {
      const { client, selection, checkout } = await prepareCheckout(context);

      await deleteRow(context.pool, table, selection[idField]);

      assertFields(await client.getData('/cart'), { items: [], version: checkout.cartVersion + 1 });
    });
  }
});

describe('PUT /cart', () => {
  async function putNewCart(items) {
    return putCart(await createSignedInClient(context), items);
  }

  test('replaces the lines, in the order that they are sent', async () => {
    const { client } = await prepareCheckout(context);
    const items = await createCartItems(context.pool, 5);

    await putCart(client, items);

    const packSizeIds = items.map((item) => item.packSizeId);
    assertColumn((await client.getData('/cart')).items, 'packSizeId', packSizeIds);
  });

  test('returns the cart that a later GET returns', async () => {
    const { client, selection } = await prepareCheckout(context);
    const [newItem] = await createCartItems(context.pool, 1);

    const response = await putCart(client, [{ ...selection, quantity: 2 }, newItem]);

    assert.deepEqual(response.body.data, await client.getData('/cart'));
  });

  test('sells a tintable product without a shade at its base price, on its own line', async () => {
    const { client, selection } = await prepareCheckout(context);

    const response = await putCart(client, [
      { ...selection, quantity: 1 },
      { ...selection, shadeId: null, quantity: 1 },
    ]);

    assertColumn(response.body.data.items, 'unitPrice', ['424.00', '400.00']);
  });

  test('merges an equal pack size and shade, in any letter case', async () => {
    const { packSizeId, shadeId } = await createFormula(context.pool);

    const response = await putNewCart([
      { packSizeId, shadeId, quantity: 1 },
      { packSizeId: packSizeId.toUpperCase(), shadeId: shadeId.toUpperCase(), quantity: 2 },
    ]);

    assertColumn(response.body.data.items, 'quantity', [3]);
  });

  test('merges a null shade with a missing one', async () => {
    const { id: packSizeId } = await createPackSize(context.pool);

    const response = await putNewCart([
      { packSizeId, shadeId: null, quantity: 1 },
      { packSizeId, quantity: 1 },
    ]);

    assertColumn(response.body.data.items, 'quantity', [2]);
  });

  test('keeps the price and tax rate that a line was added at', async () => {
    const { client, selection } = await prepareCheckout(context);
    const newPrices = { basePrice: '500.00', taxRate: '0.28' };
    await updateRow(context.pool, 'pack_sizes', selection.packSizeId, newPrices);

    const response = await putCart(client, [{ ...selection, quantity: 2 }]);

    assertFields(response.body.data.items[0], { unitPrice: '424.00', taxRate: '0.1800' });
  });

  test('ignores a price in the request', async () => {
    const { id: packSizeId } = await createPackSize(context.pool, { basePrice: '400.00' });

    const response = await putNewCart([{ packSizeId, quantity: 1, unitPrice: '1.00' }]);

    assert.equal(response.body.data.subtotal, '400.00');
  });

  test('refuses a stale version, and returns the current cart', async () => {
    const { client, checkout } = await prepareCheckout(context);
    const cart = await client.getData('/cart');

    const response = await client.put('/cart', { version: checkout.cartVersion - 1, items: [] });

    assertApiError(response, 409, 'cart_changed');
    assert.deepEqual(response.body.data, cart);
  });

  test('accepts one of 10 concurrent edits of a version', async () => {
    const client = await createSignedInClient(context);
    const items = await createCartItems(context.pool, 1);

    const responses = await runConcurrently(10, () => client.put('/cart', { version: 0, items }));

    assertStatusCounts(responses, { 200: 1, 409: 9 });
  });

  test('refuses an unknown pack size', async () => {
    const response = await putNewCart([{ packSizeId: randomUUID(), quantity: 1 }]);

    assertApiError(response, 422, 'item_unavailable');
  });

  test('refuses an unknown shade', async () => {
    const { packSizeId } = await createFormula(context.pool);

    const response = await putNewCart([{ packSizeId, shadeId: randomUUID(), quantity: 1 }]);

    assertApiError(response, 422, 'item_unavailable');
  });

  for (const { description, applyWithdrawal } of FORMULA_WITHDRAWALS) {
    test(`refuses a new line when ${description}`, async () => {
      const item = { ...(await createFormula(context.pool)), quantity: 1 };

      await applyWithdrawal(context.pool, item);

      assertApiError(await putNewCart([item]), 422, 'item_unavailable');
    });
  }
});

describe('an unavailable line', () => {
  async function prepareUnavailableLine() {
    const { client, selection } = await prepareCheckout(context);
    await withdrawFormula(context.pool, selection);
    return { client, item: { ...selection, quantity: 1 } };
  }

  test('does not block edits to other lines', async () => {
    const { client, item } = await prepareUnavailableLine();

    const response = await putCart(client, [item, ...(await createCartItems(context.pool, 1))]);

    assertColumn(response.body.data.items, 'isAvailable', [false, true]);
  });

  test('cannot be raised', async () => {
    const { client, item } = await prepareUnavailableLine();

    assertApiError(await putCart(client, [{ ...item, quantity: 2 }]), 422, 'item_unavailable');
  });

  test('can be removed', async () => {
    const { client } = await prepareUnavailableLine();

    await putCart(client, []);

    assertFields(await client.getData('/cart'), { items: [] });
  });
});
