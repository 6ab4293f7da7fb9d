// What a dealer does through the API, for tests that need its result.
const { randomUUID } = require('node:crypto');
const { createSignedInClient } = require('./context');
const { createAddress, createFormula } = require('./factories');

/** Replaces the lines of the cart at its current version. */
async function putCart(client, items) {
  const { version } = await client.getData('/cart');
  return client.put('/cart', { version, items });
}

function placeOrder(client, checkout, idempotencyKey = randomUUID()) {
  return client.post('/orders', checkout, { 'Idempotency-Key': idempotencyKey });
}

function redeemGift(client, gift, quantity, idempotencyKey = randomUUID()) {
  const headers = { 'Idempotency-Key': idempotencyKey };
  return client.post('/redemptions', { giftId: gift.id, quantity }, headers);
}

/**
 * Signs in a new account whose cart holds one tinted pack: 400.00 of base and 24.00 of colorant,
 * at 18% tax. `selection` has that line's ids, and `checkout` is the body that orders it.
 */
async function prepareCheckout(context) {
  const client = await createSignedInClient(context);
  const address = await createAddress(context.pool, { accountId: client.account.id });
  const selection = await createFormula(context.pool);
  const cart = (await putCart(client, [{ ...selection, quantity: 1 }])).body.data;
  return { client, selection, checkout: { cartVersion: cart.version, addressId: address.id } };
}

/** Places the order of `prepareCheckout`, and adds it to that function's result as `order`. */
async function prepareOrder(context) {
  const prepared = await prepareCheckout(context);
  const response = await placeOrder(prepared.client, prepared.checkout);
  return { ...prepared, order: response.body.data };
}

module.exports = { putCart, placeOrder, redeemGift, prepareCheckout, prepareOrder };
