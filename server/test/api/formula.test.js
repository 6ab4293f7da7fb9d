const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { assertApiError, assertColumn, assertFields } = require('../support/assertions');
const { createSignedInClient, setUpTestContext } = require('../support/context');
const { createFormula, createPackSize, updateRow } = require('../support/factories');
const { FORMULA_WITHDRAWALS } = require('../support/withdrawals');

const context = setUpTestContext();

const SEA_MIST = {
  packSize: { volumeMl: 1000, basePrice: '400.00' },
  lines: [
    { mlPerLitre: '3', pricePerMl: '5.00' },
    { mlPerLitre: '12', pricePerMl: '2.00' },
  ],
};

async function requestFormula(selection) {
  const client = await createSignedInClient(context);
  return client.get(`/formula?${new URLSearchParams(selection)}`);
}

describe('GET /formula', () => {
  test('prices a pack as its base price plus its colorants', async () => {
    const response = await requestFormula(await createFormula(context.pool, SEA_MIST));

    assertFields(response.body.data, {
      basePrice: '400.00',
      colorantCost: '39.00',
      unitPrice: '439.00',
    });
  });

  test('lists the amounts for one pack, largest first', async () => {
    const response = await requestFormula(await createFormula(context.pool, SEA_MIST));

    assertColumn(response.body.data.lines, 'mlPerPack', ['12.00', '3.00']);
  });

  test('keeps a line whose amount rounds to 0.00 ml', async () => {
    const selection = await createFormula(context.pool, {
      packSize: { volumeMl: 200 },
      lines: [{ mlPerLitre: '0.02' }],
    });

    const response = await requestFormula(selection);

    assertColumn(response.body.data.lines, 'mlPerPack', ['0.00']);
  });

  test('gives the tinted price of every active pack size', async () => {
    const selection = await createFormula(context.pool, SEA_MIST);
    const { productId } = selection;
    await createPackSize(context.pool, { productId, volumeMl: 4000, basePrice: '1500.00' });
    await createPackSize(context.pool, { productId, volumeMl: 10000, active: false });

    const response = await requestFormula(selection);

    assertColumn(response.body.data.packPrices, 'unitPrice', ['439.00', '1656.00']);
  });

  test("follows the operator's price change at once", async () => {
    const selection = await createFormula(context.pool, SEA_MIST);
    await requestFormula(selection);

    await updateRow(context.pool, 'pack_sizes', selection.packSizeId, { basePrice: '410.00' });

    assert.equal((await requestFormula(selection)).body.data.unitPrice, '449.00');
  });

  test('forbids caching', async () => {
    const response = await requestFormula(await createFormula(context.pool));

    assert.equal(response.headers['cache-control'], 'no-store');
  });

  test("refuses another product's pack size", async () => {
    const selection = await createFormula(context.pool);
    const { id: packSizeId } = await createPackSize(context.pool);

    const response = await requestFormula({ ...selection, packSizeId });

    assertApiError(response, 404, 'formula_not_available');
  });

  for (const { description, applyWithdrawal } of FORMULA_WITHDRAWALS) {
    test(`is not available when ${description}`, async () => {
      const selection = await createFormula(context.pool);

      await applyWithdrawal(context.pool, selection);

      assertApiError(await requestFormula(selection), 404, 'formula_not_available');
    });
  }
});
