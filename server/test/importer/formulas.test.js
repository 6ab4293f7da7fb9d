const assert = require('node:assert/strict');
const { beforeEach, test } = require('node:test');
const { setUpImporter } = require('../support/importer');

const { importCsv, importSamples, getImportErrorMessage, selectValues } = setUpImporter();
const HEADER = 'deck,shade_code,product,base,colorant_code,ml_per_litre';
const PASTEL_FORMULA = 'Coastal,CO-101,Interior Emulsion,Pastel base';
const DEEP_FORMULA = 'Coastal,CO-101,Interior Emulsion,Deep base';

function selectLines() {
  return selectValues(
    `SELECT base_name, colorants.code, ml_per_litre FROM formula_lines
     JOIN products ON products.id = product_id JOIN colorants ON colorants.id = colorant_id
     ORDER BY 1, 2`,
  );
}

beforeEach(() => importSamples('shades', 'colorants', 'products'));

test('a formula in the file replaces the whole stored formula', async () => {
  await importCsv('formulas', [HEADER, `${PASTEL_FORMULA},PG,12`, `${PASTEL_FORMULA},YO,3`]);

  await importCsv('formulas', [HEADER, `${PASTEL_FORMULA},PG,11`, `${PASTEL_FORMULA},CB,0.5`]);

  assert.deepEqual(await selectLines(), [
    ['Pastel base', 'CB', '0.5000'],
    ['Pastel base', 'PG', '11.0000'],
  ]);
});

test('the same shade keeps its formula in another base', async () => {
  await importCsv('formulas', [HEADER, `${DEEP_FORMULA},PG,40`]);

  await importCsv('formulas', [HEADER, `${PASTEL_FORMULA},PG,12`]);

  assert.deepEqual(await selectLines(), [
    ['Deep base', 'PG', '40.0000'],
    ['Pastel base', 'PG', '12.0000'],
  ]);
});

test('the rows of a formula need not be adjacent', async () => {
  await importCsv('formulas', [
    HEADER,
    `${PASTEL_FORMULA},PG,12`,
    `${DEEP_FORMULA},PG,40`,
    `${PASTEL_FORMULA},YO,3`,
  ]);

  assert.equal((await selectLines()).length, 3);
});

test('a formula that only loses a line counts as changed', async () => {
  await importCsv('formulas', [HEADER, `${PASTEL_FORMULA},PG,12`, `${PASTEL_FORMULA},YO,3`]);

  const { counts } = await importCsv('formulas', [HEADER, `${PASTEL_FORMULA},PG,12`]);

  assert.deepEqual(counts.Formulas, { added: 0, changed: 1, unchanged: 0 });
});

test('names and codes match in any letter case', async () => {
  await importCsv('formulas', [HEADER, 'COASTAL,co-101,interior emulsion,Pastel Base,pg,12']);

  assert.deepEqual(await selectLines(), [['Pastel base', 'PG', '12.0000']]);
});

test('a colorant that is listed twice in a formula is refused', async () => {
  const errorMessage = await getImportErrorMessage('formulas', [
    HEADER,
    `${PASTEL_FORMULA},PG,6`,
    `${PASTEL_FORMULA},PG,6`,
  ]);

  assert.match(errorMessage, /Row 3, column colorant_code, value "PG": Row 2 has this colorant/);
});

test('errors of every sort are listed together, by row, column and value', async () => {
  const errorMessage = await getImportErrorMessage('formulas', [
    'Formula book',
    'Deck,Shade,Product,Base,Colorant,ml/L',
    'Coastal,CO-999,Interior Emulsion,Pastel base,PG,12',
    '',
    `${PASTEL_FORMULA},ZZ,twelve`,
    'Coastal,CO-101,Interior Emulsion,Mid base,PG,12',
  ]);

  assert.deepEqual(errorMessage.split('\n'), [
    'Nothing was imported.',
    'The file has 4 errors.',
    'Row 3, column Shade, value "CO-999": There is no such shade with deck "Coastal".',
    'Row 5, column ml/L, value "twelve": It is not a number.',
    'Row 5, column Colorant, value "ZZ": There is no such colorant.',
    'Row 6, column Product, value "Interior Emulsion": There is no such product with base "Mid base".',
  ]);
});

test('a long error list is cut, and its total stated', async () => {
  const rows = Array.from({ length: 300 }, (_, index) => `${PASTEL_FORMULA},X${index},none`);

  const errorMessage = await getImportErrorMessage('formulas', [HEADER, ...rows]);

  assert.match(errorMessage, /has 600 errors\. The first 200 follow\./);
  assert.equal(errorMessage.match(/^Row /gm).length, 200);
});

test('one invalid row keeps every valid row out', async () => {
  await getImportErrorMessage('formulas', [
    HEADER,
    `${PASTEL_FORMULA},PG,12`,
    `${DEEP_FORMULA},PG,-1`,
  ]);

  assert.deepEqual(await selectLines(), []);
});
