const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const Big = require('big.js');
const fc = require('fast-check');
const { cleanCell } = require('../../importer/cell-text');
const { CELL_TYPES, listCurrencyUnits } = require('../../importer/cell-types');

function parseCell(typeName, cell, { decimalSeparator, currency = 'INR' } = {}) {
  const currencyUnits = listCurrencyUnits(currency);
  return CELL_TYPES[typeName].parse(cleanCell(cell), { decimalSeparator, currencyUnits });
}

describe('accepted cells', () => {
  for (const [typeName, cell, expected] of [
    ['packPrice', '1,23,456.00', '123456'],
    ['packPrice', '1,23,456', '123456'],
    ['packPrice', '1,234,567.50', '1234567.5'],
    ['packPrice', '1.234,56', '1234.56'],
    ['packPrice', '1\u202f234,56', '1234.56'],
    ['packPrice', '1’234.56', '1234.56'],
    ['packPrice', '₹\u00a01,520.00', '1520'],
    ['packPrice', 'Rs.450/-', '450'],
    ['packPrice', '450 INR', '450'],
    ['packPrice', '372.5000', '372.5'],
    ['mlPerLitre', '0,125', '0.125'],
    ['mlPerLitre', '.5', '0.5'],
    ['mlPerLitre', '12 ml', '12'],
    ['taxRate', '18%', '0.18'],
    ['taxRate', '18', '0.18'],
    ['taxRate', '0.18', '0.18'],
    ['taxRate', '5,5 %', '0.055'],
    ['taxRate', '0.25%', '0.0025'],
    ['taxRate', '0', '0'],
    ['volume', '900', '900'],
    ['volume', '3.6 Ltr', '3600'],
    ['volume', '20 ml', '20'],
    ['boolean', 'Yes', true],
    ['boolean', 'TRUE', true],
    ['boolean', 'n', false],
    ['boolean', '0', false],
    ['hex', 'a9c7bf', '#A9C7BF'],
    ['hex', '004225', '#004225'],
    ['hex', '12E345', '#12E345'],
    ['code', '0042', '0042'],
    ['code', '="0042"', '0042'],
    ['code', "'0042", '0042'],
    ['text', '\u200b Sea\u00a0 Mist ', 'Sea Mist'],
    ['text', 'Cafe\u0301', 'Café'],
    ['imageUrl', '/images/primer.png', '/images/primer.png'],
  ]) {
    test(`${typeName} reads ${JSON.stringify(cell)} as ${expected}`, () => {
      assert.equal(parseCell(typeName, cell), expected);
    });
  }
});

describe('refused cells', () => {
  for (const [typeName, cell, expectedMessage] of [
    ['packPrice', '1,250', /--decimal point if it is 1250, or --decimal comma if it is 1\.25/],
    ['packPrice', '1.250', /ambiguous/],
    ['packPrice', '12,34.5', /not a number/],
    ['packPrice', 'NaN', /not a number/],
    ['packPrice', '1.52E+03', /scientific notation/],
    ['packPrice', '$12.50', /in INR/],
    ['packPrice', '-5', /from 0/],
    ['packPrice', '99999999999', /to 9999999999\./],
    ['packPrice', '399.9951', /more than 2 decimals/],
    ['mlPerLitre', '0', /from 0\.0001/],
    ['mlPerLitre', '0.33333', /more than 4 decimals/],
    ['mlPerLitre', '12 g', /in ml/],
    ['taxRate', '1', /1% or 100%/],
    ['taxRate', '118%', /0% to 99\.99%/],
    ['volume', '20', /20 L or 20 ml/],
    ['volume', '500.5', /whole number/],
    ['volume', '5 kg', /in ml/],
    ['boolean', 'maybe', /Yes or No/],
    ['hex', '4225', /leading zeros/],
    ['hex', '1.2E+05', /scientific notation/],
    ['hex', '#A9C7BG', /such as #A9C7BF/],
    ['code', '1,2E+05', /scientific notation/],
    ['text', '#N/A', /spreadsheet error/],
    ['text', 'Caf\ufffd', /unreadable character/],
    ['text', 'Sea\0Mist', /unreadable character/],
    ['imageUrl', 'C:\\images\\primer.png', /https:/],
  ]) {
    test(`${typeName} refuses ${JSON.stringify(cell)}`, () => {
      assert.throws(() => parseCell(typeName, cell), expectedMessage);
    });
  }

  test('text refuses more than 200 characters', () => {
    assert.throws(() => parseCell('text', 'x'.repeat(201)), /longer than 200/);
  });
});

describe('prices as a locale formats them', () => {
  for (const [locale, currency] of [
    ['en-IN', 'INR'],
    ['en-GB', 'GBP'],
    ['de-DE', 'EUR'],
    ['fr-FR', 'EUR'],
    ['de-CH', 'CHF'],
  ]) {
    test(`any ${locale} price reads back as its amount`, () => {
      const formatter = new Intl.NumberFormat(locale, { style: 'currency', currency });
      fc.assert(
        fc.property(fc.nat(), (hundredths) => {
          const amount = new Big(hundredths).div(100).toFixed();
          assert.equal(parseCell('packPrice', formatter.format(amount), { currency }), amount);
        }),
      );
    });
  }
});
