const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { assertColumn, assertFields, assertInvalidFields } = require('../support/assertions');
const { createSignedInClient, setUpTestContext } = require('../support/context');
const {
  createFanDeck,
  createFormula,
  createPackSize,
  createProduct,
  createShade,
  updateRow,
} = require('../support/factories');
const { FORMULA_WITHDRAWALS } = require('../support/withdrawals');

const context = setUpTestContext();

async function findListedRow(path, id) {
  const client = await createSignedInClient(context);
  return (await client.getData(path)).find((row) => row.id === id);
}

async function createDeckWithShades(shades) {
  const { id: fanDeckId } = await createFanDeck(context.pool);
  await Promise.all(shades.map((shade) => createShade(context.pool, { fanDeckId, ...shade })));
  return fanDeckId;
}

describe('GET /fan-decks', () => {
  test('orders decks by sort order, then by name', async () => {
    const client = await createSignedInClient(context);
    await createFanDeck(context.pool, { name: 'Heritage', sortOrder: -1 });
    await createFanDeck(context.pool, { name: 'Coastal', sortOrder: -1 });
    await createFanDeck(context.pool, { name: 'Whites', sortOrder: -2 });

    const fanDecks = await client.getData('/fan-decks');

    assertColumn(fanDecks.slice(0, 3), 'name', ['Whites', 'Coastal', 'Heritage']);
  });

  test("counts and previews a deck's shades", async () => {
    const fanDeckId = await createDeckWithShades([
      { code: 'A-2', hex: '#c47a5a' },
      { code: 'A-1', hex: '#A9C7BF' },
    ]);

    const fanDeck = await findListedRow('/fan-decks', fanDeckId);

    assertFields(fanDeck, { shadeCount: 2, previewHexes: ['#A9C7BF', '#C47A5A'] });
  });

  test('lists a deck without shades', async () => {
    const fanDeck = await findListedRow('/fan-decks', await createDeckWithShades([]));

    assertFields(fanDeck, { shadeCount: 0, previewHexes: [] });
  });
});

describe('GET /shades', () => {
  test("lists one deck's shades in numeric order of code", async () => {
    const client = await createSignedInClient(context);
    const fanDeckId = await createDeckWithShades([{ code: 'CO-10' }, { code: 'CO-9' }]);
    await createDeckWithShades([{ code: 'EC-1' }]);

    assertColumn(await client.getData(`/shades?fanDeckId=${fanDeckId}`), 'code', ['CO-9', 'CO-10']);
  });

  test('with productId, lists only shades that have a formula in that product', async () => {
    const client = await createSignedInClient(context);
    const fanDeckId = await createDeckWithShades([{ code: 'CO-1' }]);
    await createFormula(context.pool, { shade: { fanDeckId, code: 'CO-2' } });
    const { productId } = await createFormula(context.pool, { shade: { fanDeckId, code: 'CO-3' } });

    const shades = await client.getData(`/shades?fanDeckId=${fanDeckId}&productId=${productId}`);

    assertColumn(shades, 'code', ['CO-3']);
  });

  test('marks which shades have a formula', async () => {
    const client = await createSignedInClient(context);
    const fanDeckId = await createDeckWithShades([{ code: 'CO-1' }]);
    await createFormula(context.pool, { shade: { fanDeckId, code: 'CO-2' } });

    const shades = await client.getData(`/shades?fanDeckId=${fanDeckId}`);

    assertColumn(shades, 'hasFormula', [false, true]);
  });

  test('compresses a large list', async () => {
    const client = await createSignedInClient(context);
    const fanDeckId = await createDeckWithShades(Array(10).fill({}));

    const response = await client.get(`/shades?fanDeckId=${fanDeckId}`, {
      'Accept-Encoding': 'gzip',
    });

    assert.equal(response.headers['content-encoding'], 'gzip');
  });

  test('requires a filter', async () => {
    const client = await createSignedInClient(context);

    assertInvalidFields(await client.get('/shades'), ['fanDeckId']);
  });
});

describe('GET /shades/:id', () => {
  test('lists only the products that have a formula for the shade', async () => {
    const client = await createSignedInClient(context);
    const { shadeId, productId } = await createFormula(context.pool);
    await createFormula(context.pool);

    const shade = await client.getData(`/shades/${shadeId}`);

    assertColumn(shade.products, 'id', [productId]);
  });

  for (const { description, applyWithdrawal } of FORMULA_WITHDRAWALS) {
    test(`offers no product when ${description}`, async () => {
      const client = await createSignedInClient(context);
      const selection = await createFormula(context.pool);
      await applyWithdrawal(context.pool, selection);

      const shade = await client.getData(`/shades/${selection.shadeId}`);

      assertFields(shade, { hasFormula: false, products: [] });
    });
  }
});

describe('GET /products', () => {
  test('orders products by sort order, then by name', async () => {
    const client = await createSignedInClient(context);
    for (const [name, sortOrder] of Object.entries({ Primer: -1, Enamel: -1, Varnish: -2 })) {
      const product = await createProduct(context.pool, { name, sortOrder });
      await createPackSize(context.pool, { productId: product.id });
    }

    const products = await client.getData('/products');

    assertColumn(products.slice(0, 3), 'name', ['Varnish', 'Enamel', 'Primer']);
  });

  test("lists a product's active pack sizes, smallest first", async () => {
    const { productId } = await createPackSize(context.pool, { volumeMl: 4000 });
    await createPackSize(context.pool, { productId, volumeMl: 1000 });
    await createPackSize(context.pool, { productId, volumeMl: 500, active: false });

    const product = await findListedRow('/products', productId);

    assertColumn(product.packSizes, 'volumeMl', [1000, 4000]);
  });

  test('hides an inactive product', async () => {
    const { productId } = await createPackSize(context.pool);

    await updateRow(context.pool, 'products', productId, { active: false });

    assert.equal(await findListedRow('/products', productId), undefined);
  });

  test('hides a product without an active pack size', async () => {
    const { productId } = await createPackSize(context.pool, { active: false });

    assert.equal(await findListedRow('/products', productId), undefined);
  });
});
