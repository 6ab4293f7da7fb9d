const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { assertColumn, assertFields, assertInvalidFields } = require('../support/assertions');
const { createSignedInClient, setUpTestContext } = require('../support/context');
const { placeOrder, prepareCheckout, prepareOrder, putCart } = require('../support/dealer-actions');
const {
  createCartItems,
  createOrder,
  deleteRow,
  insertRow,
  updateRow,
  withdrawFormula,
} = require('../support/factories');

const context = setUpTestContext();

/** Signs in a new account with these orders, oldest first. Each may have `lines`. */
async function createClientWithOrders(orders) {
  const client = await createSignedInClient(context);
  for (const { lines = [], ...fields } of orders) {
    const order = await createOrder(context.pool, { accountId: client.account.id, ...fields });
    const defaults = { productName: 'Wall Primer', volumeMl: 1000, quantity: 1, unitPrice: 400 };
    for (const [position, line] of lines.entries()) {
      await insertRow(context.pool, 'order_lines', {
        orderId: order.id,
        position,
        ...defaults,
        ...line,
      });
    }
  }
  return client;
}

describe('GET /orders', () => {
  test('filters by status', async () => {
    const client = await createClientWithOrders([{ status: 'Delivered' }, { status: 'Submitted' }]);

    const { items } = await client.getData('/orders?status=Delivered');

    assertColumn(items, 'status', ['Delivered']);
  });

  test('refuses an unknown status', async () => {
    const client = await createSignedInClient(context);

    assertInvalidFields(await client.get('/orders?status=Shipped'), ['status']);
  });

  test('finds the order that an idempotency key placed', async () => {
    const client = await createClientWithOrders([
      { number: 'ORD-A', idempotencyKey: 'key-a' },
      { number: 'ORD-B', idempotencyKey: 'key-b' },
    ]);

    const { items } = await client.getData('/orders?idempotencyKey=key-a');

    assertColumn(items, 'number', ['ORD-A']);
  });

  test('places nothing when it looks up an unused key', async () => {
    const { client } = await prepareCheckout(context);

    const { items } = await client.getData('/orders?idempotencyKey=unused');

    assert.deepEqual(items, []);
    assertColumn((await client.getData('/cart')).items, 'quantity', [1]);
  });

  test('summarizes an order with its line count and first three distinct shades', async () => {
    const hexes = ['#111111', null, '#111111', '#222222', '#333333', '#444444'];
    const client = await createClientWithOrders([
      { lines: hexes.map((shadeHex) => ({ shadeHex })) },
    ]);

    const { items } = await client.getData('/orders');

    assertFields(items[0], { lineCount: 6, shadeHexes: ['#111111', '#222222', '#333333'] });
  });

  for (const [search, order] of [
    ['ord 20260312 0042', { number: 'ORD-20260312-0042' }],
    ['#9043', { number: 'ORD-20260312-9043' }],
    ['clay, silk', { lines: [{ productName: 'Silk Emulsion', shadeName: 'Fired Clay' }] }],
    ['EMULSION', { lines: [{}, { productName: 'Interior Emulsion' }] }],
    ['co 214', { lines: [{ shadeCode: 'CO-214' }] }],
    ['cafe creme', { lines: [{ shadeName: 'Café Crème' }] }],
    ['%', { lines: [{ productName: '100% Acrylic' }] }],
  ]) {
    test(`finds only the matching order for the search "${search}"`, async () => {
      const client = await createClientWithOrders([
        { ...order, status: 'Confirmed' },
        { lines: [{}] },
      ]);

      const { items } = await client.getData(`/orders?${new URLSearchParams({ search })}`);

      assertColumn(items, 'status', ['Confirmed']);
    });
  }

  test('ignores a blank search', async () => {
    const client = await createClientWithOrders([{}, {}]);

    const { items } = await client.getData('/orders?search=%20');

    assert.equal(items.length, 2);
  });
});

describe('GET /orders/:id', () => {
  test("has a copy of each line's shade, pack and formula", async () => {
    const { client, order } = await prepareOrder(context);

    const { lines } = await client.getData(`/orders/${order.id}`);

    assertFields(lines[0], { baseName: 'Pastel base', shadeName: 'Sea Mist', volumeMl: 1000 });
    assertFields(lines[0].formulaSnapshot[0], {
      colorantName: 'Phthalo green',
      mlPerPack: '12.00',
    });
  });

  test('has no shade or formula on an untinted line', async () => {
    const { client, checkout } = await prepareCheckout(context);
    const cart = (await putCart(client, await createCartItems(context.pool, 1))).body.data;

    const response = await placeOrder(client, { ...checkout, cartVersion: cart.version });

    assertFields(response.body.data.lines[0], { shadeCode: null, formulaSnapshot: null });
  });

  test('opens after the operator deletes its timeline', async () => {
    const { client, order } = await prepareOrder(context);

    await context.pool.query('DELETE FROM order_events WHERE order_id = $1', [order.id]);

    assertFields(await client.getData(`/orders/${order.id}`), { events: [] });
  });

  test('is unchanged by edits to the catalogue and the address', async () => {
    const { pool } = context;
    const { client, selection, checkout, order } = await prepareOrder(context);
    const { shadeId, productId, packSizeId } = selection;

    await updateRow(pool, 'products', productId, { name: 'Renamed', baseName: 'Deep base' });
    await updateRow(pool, 'pack_sizes', packSizeId, { volumeMl: 900, basePrice: 1, taxRate: 0 });
    await updateRow(pool, 'shades', shadeId, { code: 'XX-1', name: 'Renamed', hex: '#000000' });
    await pool.query('UPDATE formula_lines SET ml_per_litre = 99 WHERE shade_id = $1', [shadeId]);
    await updateRow(pool, 'addresses', checkout.addressId, { city: 'Nashik' });

    assert.deepEqual(await client.getData(`/orders/${order.id}`), order);
  });

  test('is unchanged by the deletion of its product, shade and address', async () => {
    const { client, selection, checkout, order } = await prepareOrder(context);

    await deleteRow(context.pool, 'products', selection.productId);
    await deleteRow(context.pool, 'shades', selection.shadeId);
    await deleteRow(context.pool, 'addresses', checkout.addressId);

    assert.deepEqual(await client.getData(`/orders/${order.id}`), order);
  });
});

describe('POST /orders/:id/reorder', () => {
  async function reorderLines(client, order) {
    return (await client.post(`/orders/${order.id}/reorder`)).body.data;
  }

  test("adds the lines at today's prices", async () => {
    const { client, selection, order } = await prepareOrder(context);
    await updateRow(context.pool, 'pack_sizes', selection.packSizeId, { basePrice: '476.00' });

    await reorderLines(client, order);

    assertColumn((await client.getData('/cart')).items, 'unitPrice', ['500.00']);
  });

  test('adds to the quantities that are already in the cart', async () => {
    const { client, selection, order } = await prepareOrder(context);
    const [otherItem] = await createCartItems(context.pool, 1);
    await putCart(client, [otherItem, { ...selection, quantity: 4 }]);

    const { cart } = await reorderLines(client, order);

    assertColumn(cart.items, 'quantity', [1, 5]);
  });

  for (const [description, reason, blockLine] of [
    [
      'whose formula was withdrawn',
      'item_unavailable',
      (client, selection) => withdrawFormula(context.pool, selection),
    ],
    [
      'whose shade was deleted',
      'item_unavailable',
      (client, { shadeId }) => deleteRow(context.pool, 'shades', shadeId),
    ],
    [
      'whose product was deleted',
      'item_unavailable',
      (client, { productId }) => deleteRow(context.pool, 'products', productId),
    ],
    [
      'that would exceed 999 packs',
      'quantity_limit',
      (client, selection) => putCart(client, [{ ...selection, quantity: 999 }]),
    ],
    [
      'that would exceed 100 lines',
      'line_limit',
      async (client) => putCart(client, await createCartItems(context.pool, 100)),
    ],
  ]) {
    test(`skips and names a line ${description}`, async () => {
      const { client, selection, order } = await prepareOrder(context);
      await blockLine(client, selection);

      const { skippedLines } = await reorderLines(client, order);

      assert.deepEqual(skippedLines, [{ line: order.lines[0], reason }]);
    });
  }
});
