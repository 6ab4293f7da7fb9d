const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { describe, test } = require('node:test');
const {
  assertApiError,
  assertColumn,
  assertFields,
  assertInvalidFields,
  assertStatusCounts,
} = require('../support/assertions');
const { runConcurrently } = require('../support/concurrency');
const { setUpTestContext, signIn } = require('../support/context');
const { placeOrder, prepareCheckout, prepareOrder, putCart } = require('../support/dealer-actions');
const { updateRow } = require('../support/factories');
const { FORMULA_WITHDRAWALS } = require('../support/withdrawals');

const context = setUpTestContext();

async function assertOrderCount(client, expectedCount) {
  assert.equal((await client.getData('/orders')).items.length, expectedCount);
}

function updatePackSize({ packSizeId }, fields) {
  return updateRow(context.pool, 'pack_sizes', packSizeId, fields);
}

describe('POST /orders', () => {
  test("creates a Submitted order with the cart's totals", async () => {
    const { client, checkout } = await prepareCheckout(context);

    const response = await placeOrder(client, checkout);

    assert.equal(response.status, 201);
    assertFields(response.body.data, {
      status: 'Submitted',
      subtotal: '424.00',
      tax: '76.32',
      total: '500.32',
    });
  });

  test('empties the cart and raises its version', async () => {
    const { client, checkout } = await prepareOrder(context);

    assertFields(await client.getData('/cart'), { items: [], version: checkout.cartVersion + 1 });
  });

  for (const [description, note, expectedNote] of [
    ['trims the note', ' Use the back gate\n', 'Use the back gate'],
    ['stores a blank note as null', '  ', null],
    ['accepts a note of 500 characters', 'x'.repeat(500), 'x'.repeat(500)],
  ]) {
    test(description, async () => {
      const { client, checkout } = await prepareCheckout(context);

      const response = await placeOrder(client, { ...checkout, note });

      assert.equal(response.body.data.note, expectedNote);
    });
  }

  test('refuses a note of 501 characters', async () => {
    const { client, checkout } = await prepareCheckout(context);

    assertInvalidFields(await placeOrder(client, { ...checkout, note: 'x'.repeat(501) }), ['note']);
  });

  test('refuses an empty cart', async () => {
    const { client, checkout } = await prepareCheckout(context);
    const { version } = (await putCart(client, [])).body.data;

    const response = await placeOrder(client, { ...checkout, cartVersion: version });

    assertApiError(response, 422, 'cart_empty');
  });

  test('refuses a cart that another phone has changed, and returns it', async () => {
    const { client, selection, checkout } = await prepareCheckout(context);
    await putCart(await signIn(context, client.account), [{ ...selection, quantity: 7 }]);

    const response = await placeOrder(client, checkout);

    assertApiError(response, 409, 'cart_changed');
    assertColumn(response.body.data.items, 'quantity', [7]);
  });

  test('keeps the cart when the address was deleted', async () => {
    const { client, checkout } = await prepareCheckout(context);
    await client.delete(`/addresses/${checkout.addressId}`);

    const response = await placeOrder(client, checkout);

    assertApiError(response, 404, 'not_found');
    assertFields(await client.getData('/cart'), { version: checkout.cartVersion, total: '500.32' });
  });

  for (const { description, applyWithdrawal } of FORMULA_WITHDRAWALS) {
    test(`is blocked when ${description}`, async () => {
      const { client, selection, checkout } = await prepareCheckout(context);

      await applyWithdrawal(context.pool, selection);

      assertApiError(await placeOrder(client, checkout), 422, 'item_unavailable');
    });
  }

  test('checks the version before availability', async () => {
    const { client, selection, checkout } = await prepareCheckout(context);
    await updatePackSize(selection, { active: false });

    assertApiError(await placeOrder(client, { ...checkout, cartVersion: 0 }), 409, 'cart_changed');
  });

  test('checks availability before prices', async () => {
    const { client, selection, checkout } = await prepareCheckout(context);
    await updatePackSize(selection, { active: false, basePrice: '410.00' });

    assertApiError(await placeOrder(client, checkout), 422, 'item_unavailable');
  });
});

describe('a price change', () => {
  /** Sends the first request after a change to the pack size, with the key "checkout-key". */
  async function placeOrderAfterChange(packSizeFields) {
    const prepared = await prepareCheckout(context);
    await updatePackSize(prepared.selection, packSizeFields);
    const response = await placeOrder(prepared.client, prepared.checkout, 'checkout-key');
    const confirmation = { ...prepared.checkout, cartVersion: response.body.data.version };
    return { ...prepared, response, confirmation };
  }

  for (const [description, packSizeFields, total] of [
    ['a higher base price', { basePrice: '476.00' }, '590.00'],
    ['a lower base price', { basePrice: '376.00' }, '472.00'],
    ['another tax rate', { taxRate: '0.25' }, '530.00'],
  ]) {
    test(`to ${description} places nothing and returns the new totals`, async () => {
      const { client, response } = await placeOrderAfterChange(packSizeFields);

      assertApiError(response, 409, 'prices_changed');
      assertFields(response.body.data, { total });
      await assertOrderCount(client, 0);
    });
  }

  test("to a colorant's price is detected", async () => {
    const { client, selection, checkout } = await prepareCheckout(context);
    await context.pool.query(
      `UPDATE colorants SET price_per_ml = 3
       WHERE id IN (SELECT colorant_id FROM formula_lines WHERE shade_id = $1)`,
      [selection.shadeId],
    );

    assertApiError(await placeOrder(client, checkout), 409, 'prices_changed');
  });

  test('is accepted by a second request with the new version and the same key', async () => {
    const { client, confirmation } = await placeOrderAfterChange({ basePrice: '476.00' });

    const response = await placeOrder(client, confirmation, 'checkout-key');

    assertFields(response.body.data, { status: 'Submitted', total: '590.00' });
  });

  test('is not accepted by a retry of the first request', async () => {
    const { client, checkout } = await placeOrderAfterChange({ basePrice: '476.00' });

    assertApiError(await placeOrder(client, checkout, 'checkout-key'), 409, 'cart_changed');
  });

  test('between the two requests needs a third', async () => {
    const { client, selection, confirmation } = await placeOrderAfterChange({ taxRate: '0.25' });
    await updatePackSize(selection, { taxRate: '0.28' });

    assertApiError(await placeOrder(client, confirmation, 'checkout-key'), 409, 'prices_changed');
  });
});

describe('an idempotency key', () => {
  async function placeOrderWithKey(idempotencyKey) {
    const prepared = await prepareCheckout(context);
    const response = await placeOrder(prepared.client, prepared.checkout, idempotencyKey);
    return { ...prepared, status: response.status, order: response.body.data };
  }

  test('is required', async () => {
    const { client, checkout } = await prepareCheckout(context);

    assertInvalidFields(await client.post('/orders', checkout), ['idempotency-key']);
  });

  test('that is repeated returns the same order with 200', async () => {
    const { client, checkout, order } = await placeOrderWithKey('key-1');

    const response = await placeOrder(client, checkout, 'key-1');

    assertFields(response, { status: 200, body: { success: true, data: order } });
  });

  test('that is repeated leaves a newly filled cart alone', async () => {
    const { client, selection, checkout } = await placeOrderWithKey('key-1');
    await putCart(client, [{ ...selection, quantity: 3 }]);

    await placeOrder(client, checkout, 'key-1');

    assertColumn((await client.getData('/cart')).items, 'quantity', [3]);
  });

  test('that is reused with another body is refused with the existing order', async () => {
    const { client, checkout, order } = await placeOrderWithKey('key-1');

    const response = await placeOrder(client, { ...checkout, note: 'Urgent' }, 'key-1');

    assertApiError(response, 422, 'idempotency_key_reused');
    assert.deepEqual(response.body.data, order);
  });

  test('is scoped to its account', async () => {
    await placeOrderWithKey('shared-key');

    assertFields(await placeOrderWithKey('shared-key'), { status: 201 });
  });
});

describe('20 concurrent checkouts of one cart', () => {
  test('make one order with one key', async () => {
    const { client, checkout } = await prepareCheckout(context);

    const responses = await runConcurrently(20, () => placeOrder(client, checkout, 'one-key'));

    assertStatusCounts(responses, { 201: 1, 200: 19 });
    await assertOrderCount(client, 1);
  });

  test('make one order with different keys', async () => {
    const { client, checkout } = await prepareCheckout(context);

    const responses = await runConcurrently(20, () => placeOrder(client, checkout, randomUUID()));

    assertStatusCounts(responses, { 201: 1, 409: 19 });
    await assertOrderCount(client, 1);
  });
});
