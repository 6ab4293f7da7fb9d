const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { createColorant } = require('../support/factories');
const { setUpImporter } = require('../support/importer');

const { context, importCsv, importSamples, getImportErrorMessage, selectValues } = setUpImporter();
const SHADE_HEADER = 'deck,code,name,hex';
const PRODUCT_HEADER = 'product,base,volume_ml,base_price,tax_rate,category,tintable';

describe('shades', () => {
  test('counts added, changed and unchanged shades', async () => {
    await importCsv('shades', [SHADE_HEADER, 'Coast,1,Mist,#111111', 'Coast,2,Foam,#222222']);

    const { counts } = await importCsv('shades', [
      SHADE_HEADER,
      'Coast,1,Mist,#111111',
      'Coast,2,Sea Foam,#222222',
      'Coast,3,Kelp,#333333',
    ]);

    assert.deepEqual(counts.Shades, { added: 1, changed: 1, unchanged: 1 });
  });

  test('keeps the id of a changed shade', async () => {
    await importCsv('shades', [SHADE_HEADER, 'Coast,1,Mist,#111111']);
    const [[id]] = await selectValues('SELECT id FROM shades');

    await importCsv('shades', [SHADE_HEADER, 'Coast,1,Sea Mist,#111111']);

    assert.deepEqual(await selectValues('SELECT id, name FROM shades'), [[id, 'Sea Mist']]);
  });

  test('treats one code in two decks as two shades', async () => {
    const { counts } = await importCsv('shades', [
      SHADE_HEADER,
      'Coast,1,Mist,#111111',
      'Hills,1,Moss,#222222',
    ]);

    assert.equal(counts.Shades.added, 2);
  });

  test('leaves the shades that the file omits', async () => {
    await importCsv('shades', [SHADE_HEADER, 'Coast,1,Mist,#111111']);

    await importCsv('shades', [SHADE_HEADER, 'Coast,2,Foam,#222222']);

    assert.deepEqual(await selectValues('SELECT code FROM shades ORDER BY code'), [['1'], ['2']]);
  });

  for (const typedName of [
    "PAINTER'S  PICK",
    'Painter’s Pick',
    "Painter's Pick.",
    "Painter's Ｐｉｃｋ",
  ]) {
    test(`matches ${typedName} to the stored deck`, async () => {
      await importCsv('shades', [SHADE_HEADER, "Painter's Pick,1,Mist,#111111"]);

      await importCsv('shades', [SHADE_HEADER, `${typedName},2,Foam,#222222`]);

      assert.deepEqual(await selectValues('SELECT name FROM fan_decks'), [["Painter's Pick"]]);
    });
  }

  test('gives a new deck its first spelling in the file', async () => {
    await importCsv('shades', [SHADE_HEADER, 'Coast,1,Mist,#111111', 'COAST,2,Foam,#222222']);

    assert.deepEqual(await selectValues('SELECT name FROM fan_decks'), [['Coast']]);
  });

  test('stores quotes, commas and backslashes as typed', async () => {
    await importCsv('shades', [SHADE_HEADER, String.raw`Coast,1,"O'Hara's ""No. 5"", \N",#111111`]);

    assert.deepEqual(await selectValues('SELECT name FROM shades'), [
      [String.raw`O'Hara's "No. 5", \N`],
    ]);
  });

  test('refuses a stored code that has lost its leading zeros', async () => {
    await importCsv('shades', [SHADE_HEADER, 'Coast,0042,Mist,#111111']);

    const errorMessage = await getImportErrorMessage('shades', [
      SHADE_HEADER,
      'Coast,42,Mist,#111111',
    ]);

    assert.match(
      errorMessage,
      /Row 2, column code, value "42": .* "0042" without its leading zeros/,
    );
  });

  test('refuses two rows that disagree about one shade', async () => {
    const errorMessage = await getImportErrorMessage('shades', [
      SHADE_HEADER,
      'Coast,1,Mist,#111111',
      'Coast,1,Mist,#222222',
    ]);

    assert.match(
      errorMessage,
      /Row 3, column hex, value "#222222": Row 2 has "#111111" for the same shade/,
    );
  });
});

describe('colorants', () => {
  for (const [situation, lines] of [
    ['its column is absent', ['code,name,price_per_ml', 'PG,Green,3']],
    ['its cell is empty', ['code,name,price_per_ml,hex', 'PG,Green,3,']],
  ]) {
    test(`keeps a stored optional value when ${situation}`, async () => {
      await createColorant(context.pool, { code: 'PG', hex: '#0F6B54' });

      await importCsv('colorants', lines);

      assert.deepEqual(await selectValues('SELECT price_per_ml, hex FROM colorants'), [
        ['3.0000', '#0F6B54'],
      ]);
    });
  }

  test('tells apart stored codes that differ in case alone', async () => {
    await createColorant(context.pool, { code: 'b', name: 'Black' });
    await createColorant(context.pool, { code: 'B', name: 'Blue' });

    await importCsv('colorants', ['code,name,price_per_ml', 'b,Black,1', 'B,Blue,4']);

    assert.deepEqual(await selectValues('SELECT code, price_per_ml FROM colorants ORDER BY name'), [
      ['b', '1.0000'],
      ['B', '4.0000'],
    ]);
  });
});

describe('products', () => {
  test('makes one product per name and base, with a pack size per row', async () => {
    await importCsv('products', [
      PRODUCT_HEADER,
      'Silk,Deep,1 L,400,18%,Interior,Yes',
      'Silk,Deep,4 L,1500,18%,,',
      'Silk,Pastel,1 L,420,18%,Interior,Yes',
    ]);

    const products = await selectValues(
      `SELECT base_name, array_agg(volume_ml ORDER BY volume_ml)
       FROM products JOIN pack_sizes ON product_id = products.id GROUP BY products.id ORDER BY 1`,
    );
    assert.deepEqual(products, [
      ['Deep', [1000, 4000]],
      ['Pastel', [1000]],
    ]);
  });

  test("stores a product's position in the Shop", async () => {
    await importCsv('products', [
      `${PRODUCT_HEADER},Sort order`,
      'Primer,,1000,210,18%,Primers,No,7',
    ]);

    assert.deepEqual(await selectValues('SELECT sort_order FROM products'), [[7]]);
  });

  test('stores an empty base as null', async () => {
    await importCsv('products', [PRODUCT_HEADER, 'Primer,,1000,210,18%,Primers,No']);

    assert.deepEqual(await selectValues('SELECT base_name FROM products'), [[null]]);
  });

  test('changes only the price when the file is a price list', async () => {
    await importCsv('products', [
      `${PRODUCT_HEADER},active`,
      'Silk,Deep,1000,400,18%,Interior,Yes,No',
    ]);

    await importCsv('products', ['product,base,volume_ml,base_price', 'Silk,Deep,1000,425']);

    const rows = await selectValues(
      `SELECT base_price, tax_rate, category, tintable, products.active
       FROM products JOIN pack_sizes ON product_id = products.id`,
    );
    assert.deepEqual(rows, [['425.00', '0.1800', 'Interior', true, false]]);
  });

  test('withdraws one pack size with pack_active', async () => {
    await importSamples('products');

    await importCsv('products', [
      'product,base,volume_ml,base_price,pack_active',
      'Wall Primer,,10000,1840,No',
    ]);

    assert.deepEqual(await selectValues('SELECT volume_ml FROM pack_sizes WHERE NOT active'), [
      [10000],
    ]);
  });

  test('refuses a price list that names a new product', async () => {
    const errorMessage = await getImportErrorMessage('products', [
      'product,base,volume_ml,base_price',
      'Slik,Deep,1000,425',
    ]);

    assert.match(errorMessage, /Row 2, column category, value "": A new product needs a value/);
  });

  test('reports an invalid cell of a new product once', async () => {
    const errorMessage = await getImportErrorMessage('products', [
      PRODUCT_HEADER,
      'Silk,Deep,1000,400,18%,Interior,Maybe',
    ]);

    assert.match(errorMessage, /has 1 error\./);
  });

  test('refuses a price in another currency than the company’s', async () => {
    const errorMessage = await getImportErrorMessage('products', [
      PRODUCT_HEADER,
      'Silk,Deep,1000,€12.50,18%,Interior,Yes',
    ]);

    assert.match(errorMessage, /value "€12.50": It must be a number in INR/);
  });
});
