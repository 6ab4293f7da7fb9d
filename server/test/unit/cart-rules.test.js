const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { addOrderLines, replaceLines, repriceLines } = require('../../utils/cart-rules');
const { assertColumn, assertFields } = require('../support/assertions');

function createLine(fields) {
  const defaults = { packSizeId: 'pack', shadeId: null, unitPrice: '400.00', taxRate: '0.1800' };
  return { ...defaults, quantity: 1, isAvailable: true, ...fields };
}

test('replaceLines lets an unavailable line shrink', () => {
  const cartLines = [createLine({ quantity: 5, isAvailable: false })];
  const requestedItems = [createLine({ quantity: 4 })];

  assertColumn(replaceLines({ requestedItems, cartLines, pricedItems: [] }), 'quantity', [4]);
});

describe('addOrderLines', () => {
  test('adds the lines after a skipped one', () => {
    const orderLines = [
      createLine({ packSizeId: 'withdrawn' }),
      createLine({ packSizeId: 'sold' }),
    ];

    const { lines } = addOrderLines({ orderLines, cartLines: [], pricedItems: [orderLines[1]] });

    assertColumn(lines, 'packSizeId', ['sold']);
  });

  test('raises an existing line of a full cart to 999', () => {
    const cartLines = Array.from({ length: 100 }, (_, index) => createLine({ packSizeId: index }));
    const orderLines = [createLine({ packSizeId: 0, quantity: 998 })];

    const { lines } = addOrderLines({ orderLines, cartLines, pricedItems: cartLines });

    assert.equal(lines[0].quantity, 999);
  });
});

describe('repriceLines', () => {
  test('reports price changes that leave the total unchanged', () => {
    const cartLines = [createLine({ packSizeId: 'a' }), createLine({ packSizeId: 'b' })];
    const pricedItems = [
      createLine({ packSizeId: 'a', unitPrice: '410.00' }),
      createLine({ packSizeId: 'b', unitPrice: '390.00' }),
    ];

    assertFields(repriceLines({ cartLines, pricedItems }), { hasPriceChange: true });
  });

  test('names the product that is no longer available', () => {
    const cartLines = [createLine({ productName: 'Wall Primer' })];

    assert.throws(() => repriceLines({ cartLines, pricedItems: [] }), {
      code: 'item_unavailable',
      message: /^Wall Primer is no longer available/,
    });
  });
});
