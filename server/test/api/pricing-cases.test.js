const { describe, test } = require('node:test');
const pricingCases = require('../fixtures/pricing-cases.json');
const { assertColumn, assertFields } = require('../support/assertions');
const { setUpTestContext } = require('../support/context');
const { placeOrder, prepareCheckout, putCart } = require('../support/dealer-actions');
const { createFormula } = require('../support/factories');

const context = setUpTestContext();

describe('prices computed independently in decimal arithmetic', () => {
  for (const { lines, quantity, expected, ...packSize } of pricingCases) {
    test(`${quantity} × ${expected.unitPrice} holds in the formula, cart and order`, async () => {
      const { client, checkout } = await prepareCheckout(context);
      const selection = await createFormula(context.pool, { packSize, lines });

      const formula = await client.getData(`/formula?${new URLSearchParams(selection)}`);
      const cart = (await putCart(client, [{ ...selection, quantity }])).body.data;
      const order = (await placeOrder(client, { ...checkout, cartVersion: cart.version })).body
        .data;

      const { mlPerPack, unitPrice, lineTotal, tax } = expected;
      const descendingAmounts = mlPerPack.toSorted((first, second) => second - first);
      assertColumn(formula.lines, 'mlPerPack', descendingAmounts);
      assertFields(formula, { unitPrice });
      assertFields(cart.items[0], { unitPrice, lineTotal });
      assertFields(cart, { subtotal: lineTotal, tax });
      assertFields(order.lines[0], { unitPrice, lineTotal, formulaSnapshot: formula.lines });
      assertFields(order, { subtotal: lineTotal, tax, total: cart.total });
    });
  }
});
