const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const {
  assertApiError,
  assertColumn,
  assertFields,
  assertInvalidFields,
  assertStatusCounts,
} = require('../support/assertions');
const { runConcurrently } = require('../support/concurrency');
const { createSignedInClient, setUpTestContext } = require('../support/context');
const { createFormula, deleteRow, updateRow } = require('../support/factories');
const { FORMULA_WITHDRAWALS } = require('../support/withdrawals');

const context = setUpTestContext();

async function saveNewFormula({ label, ...formulaFields } = {}) {
  const client = await createSignedInClient(context);
  const selection = await createFormula(context.pool, formulaFields);
  const response = await client.post('/saved-formulas', { ...selection, label });
  return { client, selection, saved: response.body.data };
}

async function listSavedFormulas(client) {
  return (await client.getData('/saved-formulas')).items;
}

function doubleFormula({ shadeId }) {
  const sql = 'UPDATE formula_lines SET ml_per_litre = ml_per_litre * 2 WHERE shade_id = $1';
  return context.pool.query(sql, [shadeId]);
}

describe('POST /saved-formulas', () => {
  test('keeps the recipe for the pack under a trimmed label', async () => {
    const { saved } = await saveNewFormula({
      label: ' Mrs Rao, flat 4 ',
      packSize: { volumeMl: 4000 },
      lines: [{ mlPerLitre: '12' }],
    });

    assertFields(saved, { label: 'Mrs Rao, flat 4', isAvailable: true, isChanged: false });
    assertColumn(saved.recipe.lines, 'mlPerPack', ['48.00']);
  });

  test('saves one row for concurrent equal requests', async () => {
    const client = await createSignedInClient(context);
    const selection = await createFormula(context.pool);

    const responses = await runConcurrently(5, () => client.post('/saved-formulas', selection));

    assertStatusCounts(responses, { 201: 5 });
    assertColumn(await listSavedFormulas(client), 'label', [null]);
  });

  test('saves another row under another label', async () => {
    const { client, selection } = await saveNewFormula({ label: 'Flat 4' });

    await client.post('/saved-formulas', { ...selection, label: 'Flat 5' });

    assertColumn(await listSavedFormulas(client), 'label', ['Flat 5', 'Flat 4']);
  });

  test('saves a changed formula beside the old recipe', async () => {
    const { client, selection } = await saveNewFormula();
    await doubleFormula(selection);

    await client.post('/saved-formulas', selection);

    assertColumn(await listSavedFormulas(client), 'isChanged', [false, true]);
  });

  test("takes the base's new name when the same recipe is saved again", async () => {
    const { client, selection } = await saveNewFormula();
    await updateRow(context.pool, 'products', selection.productId, { baseName: 'Base A' });

    await client.post('/saved-formulas', selection);

    assertColumn(await listSavedFormulas(client), 'isChanged', [false]);
  });

  for (const idField of ['shadeId', 'productId', 'packSizeId']) {
    test(`refuses another formula's ${idField}`, async () => {
      const { client, selection } = await saveNewFormula();
      const otherSelection = await createFormula(context.pool);

      const response = await client.post('/saved-formulas', {
        ...selection,
        [idField]: otherSelection[idField],
      });

      assertApiError(response, 404, 'formula_not_available');
    });
  }

  test('refuses a label of 201 characters', async () => {
    const { client, selection } = await saveNewFormula();

    const response = await client.post('/saved-formulas', { ...selection, label: 'x'.repeat(201) });

    assertInvalidFields(response, ['label']);
  });
});

describe('GET /saved-formulas', () => {
  test('keeps the recipe and flags it after the formula changes', async () => {
    const { client, selection, saved } = await saveNewFormula();

    await doubleFormula(selection);

    assert.deepEqual(await listSavedFormulas(client), [{ ...saved, isChanged: true }]);
  });

  test('does not flag a price change', async () => {
    const { client, selection, saved } = await saveNewFormula();

    await updateRow(context.pool, 'pack_sizes', selection.packSizeId, { basePrice: '999.00' });

    assert.deepEqual(await listSavedFormulas(client), [saved]);
  });

  for (const { description, applyWithdrawal } of [
    ...FORMULA_WITHDRAWALS,
    {
      description: 'the shade is deleted',
      applyWithdrawal: (pool, { shadeId }) => deleteRow(pool, 'shades', shadeId),
    },
    {
      description: 'the product is deleted',
      applyWithdrawal: (pool, { productId }) => deleteRow(pool, 'products', productId),
    },
  ]) {
    test(`keeps the recipe as unavailable when ${description}`, async () => {
      const { client, selection, saved } = await saveNewFormula();

      await applyWithdrawal(context.pool, selection);

      const [listed] = await listSavedFormulas(client);
      assertFields(listed, { isAvailable: false, recipe: saved.recipe });
    });
  }
});

test('DELETE /saved-formulas/:id removes the formula from the list', async () => {
  const { client, saved } = await saveNewFormula();

  await client.delete(`/saved-formulas/${saved.id}`);

  assert.deepEqual(await listSavedFormulas(client), []);
});
