const assert = require('node:assert/strict');
const { truncateSync } = require('node:fs');
const { describe, test } = require('node:test');
const { assertImportableFile } = require('../../importer/csv-reader');
const { setUpImporter } = require('../support/importer');

const { importCsv, getImportErrorMessage, selectValues, writeCsv } = setUpImporter();
const HEADER = 'code,name,price_per_ml';

function selectPrices() {
  return selectValues('SELECT code, price_per_ml FROM colorants ORDER BY code');
}

describe('layouts that give the same row', () => {
  for (const [layout, content] of Object.entries({
    'a byte-order mark': '\ufeff"code",name,price_per_ml\n007,Crème,2.5',
    'CRLF line endings': `${HEADER}\r\n007,Crème,2.5\r\n`,
    'CR line endings': `${HEADER}\r007,Crème,2.5\r`,
    'mixed line endings': `Prices\r\n${HEADER}\n007,Crème,2.5\r\n`,
    'semicolons and decimal commas': 'code;name;price_per_ml\n007;Crème;2,5',
    tabs: 'code\tname\tprice_per_ml\n007\tCrème\t2.5',
    'a quoted decimal comma': `${HEADER}\n007,Crème,"2,5"`,
    'other header case and order': 'Price per ML (₹),NAME,Colourant Code\n2.5,Crème,007',
    'blank rows': `\n${HEADER}\n,,\n\n007,Crème,2.5\n , ,\n`,
    'a title with commas': 'Prices, by name, 2027\n\ncode;name;price_per_ml\n007;Crème;2,5',
    'a sep= line': 'sep=;\ncode;name;price_per_ml\n007;Crème;2,5',
    'empty columns around the table': `,${HEADER},\n,007,Crème,2.5,`,
    'a repeated row': `${HEADER}\n007,Crème,2.5\n007,Crème,2.50`,
  })) {
    test(`reads a file with ${layout}`, async () => {
      await importCsv('colorants', content);

      assert.deepEqual(await selectValues('SELECT code, name, price_per_ml FROM colorants'), [
        ['007', 'Crème', '2.5000'],
      ]);
    });
  }

  test('keeps characters and row numbers intact across read chunks', async () => {
    const rows = Array.from({ length: 20000 }, (_, index) => `C${index},"गहरा, नीला रंग",2`);

    const errorMessage = await getImportErrorMessage(
      'colorants',
      [HEADER, ...rows, 'X,Last,free'].join('\r\n'),
    );

    assert.match(errorMessage, /has 1 error\.\nRow 20002, /);
  });
});

describe('a number with two readings', () => {
  test('follows the decimal point of the other numbers', async () => {
    await importCsv('colorants', [HEADER, 'A,Blue,1.250', 'B,Red,0.9']);

    assert.deepEqual((await selectPrices())[0], ['A', '1.2500']);
  });

  test('follows the decimal comma of the other numbers', async () => {
    await importCsv('colorants', [HEADER, 'A,Blue,1.250', 'B,Red,"0,9"']);

    assert.deepEqual((await selectPrices())[0], ['A', '1250.0000']);
  });

  test('follows the separator that the operator names', async () => {
    await importCsv('colorants', [HEADER, 'A,Blue,"1,250"'], { decimalSeparator: 'comma' });

    assert.deepEqual(await selectPrices(), [['A', '1.2500']]);
  });

  test('is refused when no other number has decimals', async () => {
    assert.match(
      await getImportErrorMessage('colorants', [HEADER, 'A,Blue,1.250', 'B,Red,2']),
      /ambiguous/,
    );
  });

  test('is refused when the other numbers use both separators', async () => {
    const rows = [HEADER, 'A,Blue,1.250', 'B,Red,0.9', 'C,Black,"0,8"'];

    assert.match(await getImportErrorMessage('colorants', rows), /Row 2, .* ambiguous/);
  });
});

describe('headers', () => {
  test('reports an unknown column as ignored', async () => {
    const summary = await importCsv('colorants', [`Sr. No.,${HEADER}`, '1,A,Blue,2']);

    assert.deepEqual(summary.ignoredHeadings, ['Sr. No.']);
  });

  test('refuses a misspelt optional column', async () => {
    const errorMessage = await getImportErrorMessage('products', [
      'product,base,volume,price,Actve',
      'A,,500,2,No',
    ]);

    assert.match(errorMessage, /Row 1: Column "Actve" is unknown\. Is it active\?/);
  });

  test('names a missing column', async () => {
    assert.match(
      await getImportErrorMessage('colorants', ['code,name', 'A,Blue']),
      /price_per_ml is missing/,
    );
  });

  test('refuses two headings for one column', async () => {
    const errorMessage = await getImportErrorMessage('colorants', [
      `${HEADER},Colorant`,
      'A,Blue,2,B',
    ]);

    assert.match(errorMessage, /"code" and "Colorant" are the same column/);
  });
});

describe('unreadable files', () => {
  const text = `${HEADER}\nA,Crème,2`;
  for (const [fault, content, expectedMessage] of [
    ['Windows-1252 text', Buffer.from(text, 'latin1'), /not UTF-8.*"CSV UTF-8"/],
    ['UTF-16 text', Buffer.from(`\ufeff${text}`, 'utf16le'), /not UTF-8.*"CSV UTF-8"/],
    ['UTF-16 text without a mark', Buffer.from(HEADER, 'utf16le'), /not UTF-8.*"CSV UTF-8"/],
    [
      'an invalid byte after many rows',
      Buffer.from(`${HEADER}\n${'A,Blue,2\n'.repeat(200000)}B,Crème,2`, 'latin1'),
      /not UTF-8/,
    ],
    ['an empty file', '', /no header\. The columns are: colorant_code, name/],
    ['a header without rows', HEADER, /no rows below its header/],
    [
      'an unclosed quote in a large file',
      `${HEADER}\nA,"Blue,2\n${'B,Red,3\n'.repeat(200000)}`,
      /Row 2 does not end/,
    ],
    ['an unclosed quote', `${HEADER}\nA,"Blue,2\nB,Red,3`, /Row 2: A quotation mark/],
    ['an unquoted decimal comma', `${HEADER}\nA,Blue,2,5`, /Row 2, column 4, value "5": .* quotes/],
  ]) {
    test(`names the cause for ${fault}`, async () => {
      assert.match(await getImportErrorMessage('colorants', content), expectedMessage);
    });
  }

  test('refuses a file above 200 MB', async () => {
    const filePath = writeCsv(HEADER);
    truncateSync(filePath, 200_000_001);

    await assert.rejects(assertImportableFile(filePath), /larger than 200 MB/);
  });

  test('refuses a file above 1,000,000 rows', async () => {
    const errorMessage = await getImportErrorMessage('colorants', HEADER + '\n'.repeat(1_000_001));

    assert.match(errorMessage, /more than 1000000 rows/);
  });
});
