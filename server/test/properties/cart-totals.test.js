const assert = require('node:assert/strict');
const { test } = require('node:test');
const fc = require('fast-check');
const { assertFields } = require('../support/assertions');
const { runConcurrently } = require('../support/concurrency');
const { PROPERTY_SEED } = require('../support/config');
const { setUpTestContext } = require('../support/context');
const { placeOrder, prepareCheckout, putCart } = require('../support/dealer-actions');
const { createFormula, updateRow } = require('../support/factories');

const context = setUpTestContext();

const PACK_COUNT = 3;

function createDecimalArbitrary(maxUnits, decimalPlaces) {
  return fc.nat(maxUnits).map((units) => (units / 10 ** decimalPlaces).toFixed(decimalPlaces));
}

const arbitraryPackIndex = fc.nat(PACK_COUNT - 1);
const arbitraryStep = fc.oneof(
  fc.record({
    action: fc.constant('editCart'),
    lines: fc.array(
      fc.record({
        packIndex: arbitraryPackIndex,
        isTinted: fc.boolean(),
        quantity: fc.integer({ min: 1, max: 249 }),
      }),
      { maxLength: 4 },
    ),
  }),
  fc.record({
    action: fc.constant('changePrice'),
    packIndex: arbitraryPackIndex,
    basePrice: createDecimalArbitrary(9_999_999, 2),
    taxRate: createDecimalArbitrary(9999, 4),
  }),
  fc.record({ action: fc.constant('checkOut'), isConfirmed: fc.boolean() }),
);

/** "12.34" is 1234n, and the rate "0.1800" is 1800n. BigInt keeps this independent of big.js. */
function parseUnits(decimal) {
  return BigInt(decimal.replace('.', ''));
}

function assertTotalsMatchLines(totals, lines) {
  let subtotal = 0n;
  let tax = 0n;
  for (const line of lines) {
    const lineTotal = parseUnits(line.unitPrice) * BigInt(line.quantity);
    assert.equal(parseUnits(line.lineTotal), lineTotal);
    subtotal += lineTotal;
    tax += (lineTotal * parseUnits(line.taxRate) + 5000n) / 10_000n;
  }
  assert.deepEqual([totals.subtotal, totals.tax, totals.total].map(parseUnits), [
    subtotal,
    tax,
    subtotal + tax,
  ]);
}

async function editCart({ client, selections }, { lines }) {
  const items = lines.map(({ packIndex, isTinted, quantity }) => {
    const { packSizeId, shadeId } = selections[packIndex];
    return { packSizeId, shadeId: isTinted ? shadeId : null, quantity };
  });
  assertFields(await putCart(client, items), { status: 200 });
}

function changePrice({ selections }, { packIndex, basePrice, taxRate }) {
  const { packSizeId } = selections[packIndex];
  return updateRow(context.pool, 'pack_sizes', packSizeId, { basePrice, taxRate });
}

/** With `isConfirmed`, the dealer accepts changed prices with a second request. */
async function checkOut(dealer, { isConfirmed }) {
  const { version, subtotal, tax, total } = await dealer.client.getData('/cart');
  const checkout = { cartVersion: version, addressId: dealer.addressId };
  const { code = 'placed', data } = (await placeOrder(dealer.client, checkout)).body;
  dealer.outcomes.add(code);
  if (code === 'placed') {
    assertTotalsMatchLines(data, data.lines);
    assertFields(data, { subtotal, tax, total });
  } else if (code === 'prices_changed') {
    assertTotalsMatchLines(data, data.items);
    if (isConfirmed) await checkOut(dealer, { isConfirmed: false });
  }
}

const ACTIONS = { editCart, changePrice, checkOut };

test('totals equal the sum of their lines through edits, price changes and checkouts', async () => {
  const outcomes = new Set();
  const formula = {
    packSize: { volumeMl: 900 },
    lines: [{ mlPerLitre: '19.75', pricePerMl: '5.2051' }],
  };

  const property = fc.asyncProperty(
    fc.array(arbitraryStep, { minLength: 10, maxLength: 20 }),
    async (steps) => {
      const { client, checkout } = await prepareCheckout(context);
      const selections = await runConcurrently(PACK_COUNT, () =>
        createFormula(context.pool, formula),
      );
      const dealer = { client, selections, outcomes, addressId: checkout.addressId };
      for (const step of steps) {
        await ACTIONS[step.action](dealer, step);
        const cart = await client.getData('/cart');
        assertTotalsMatchLines(cart, cart.items);
      }
    },
  );

  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 12 });
  assert.deepEqual(outcomes, new Set(['placed', 'prices_changed', 'cart_empty']));
});
