// A type's parse(text, { decimalSeparator, currencyUnits }) takes a cleaned cell that is not empty.
// It returns the value for PostgreSQL or throws a CellError.
const { CellError } = require('./errors');
const { assertNotScientific, parseNumber } = require('./numbers');

const MAX_TEXT_LENGTH = 200;
const MAX_URL_LENGTH = 2000;
// Packs of 1, 4, 10 and 20 litres must not load as that many millilitres.
const MIN_UNITLESS_VOLUME_ML = 50;
const SPREADSHEET_ERROR_PATTERN = /^#(N\/A|NAME\?|(REF|VALUE|NUM|NULL|DIV\/0)!|#+)$/;
const LITRE_PATTERN = /^(l|ltrs?|litres?|liters?)\.?$/;

function parseText(text, maxLength = MAX_TEXT_LENGTH) {
  if (SPREADSHEET_ERROR_PATTERN.test(text)) throw new CellError('It is a spreadsheet error.');
  if (/[\p{Cc}\ufffd]/u.test(text)) throw new CellError('It has an unreadable character.');
  if (text.length > maxLength) throw new CellError(`It is longer than ${maxLength} characters.`);
  return text;
}

function parseCode(text) {
  assertNotScientific(text);
  return parseText(text);
}

function parseHex(text) {
  assertNotScientific(text);
  if (/^\d{1,5}$/.test(text)) {
    throw new CellError(
      'It has fewer than six digits: the spreadsheet may have dropped leading zeros. Type it with #.',
    );
  }
  if (!/^#?[0-9a-f]{6}$/i.test(text)) throw new CellError('It must be a colour such as #A9C7BF.');
  return `#${text.slice(-6).toUpperCase()}`;
}

function parseBoolean(text) {
  if (/^(yes|y|true|1)$/i.test(text)) return true;
  if (/^(no|n|false|0)$/i.test(text)) return false;
  throw new CellError('It must be Yes or No.');
}

function parseImageUrl(text) {
  if (!/^(https:\/\/|\/)[^\s/]\S*$/.test(text)) {
    throw new CellError('It must start with https:// or /, and have no spaces.');
  }
  return parseText(text, MAX_URL_LENGTH);
}

function assertUnit(unit, allowedUnits) {
  if (unit && !allowedUnits.some((allowedUnit) => allowedUnit.toLowerCase() === unit)) {
    const expectedUnit = allowedUnits.length > 0 ? ` in ${allowedUnits[0]}` : '';
    throw new CellError(`It must be a number${expectedUnit}.`);
  }
}

// PostgreSQL would round surplus decimals silently.
function formatDecimal(amount, { min, max, scale }) {
  if (amount.lt(min) || amount.gt(max)) throw new CellError(`It must be from ${min} to ${max}.`);
  if (!amount.round(scale).eq(amount)) {
    throw new CellError(
      scale === 0 ? 'It must be a whole number.' : `It has more than ${scale} decimals. Round it.`,
    );
  }
  return amount.toFixed();
}

function createNumberType(parse) {
  return { sqlType: 'numeric', isNumber: true, parse };
}

function createQuantityType({ units, ...limits }) {
  return createNumberType((text, { decimalSeparator }) => {
    const { amount, unit } = parseNumber(text, decimalSeparator);
    assertUnit(unit, units);
    return formatDecimal(amount, limits);
  });
}

function createPriceType(limits) {
  return createNumberType((text, { decimalSeparator, currencyUnits }) => {
    // Price lists close a whole amount with a dash: 450/- in India, 450,- in Europe.
    const { amount, unit } = parseNumber(text.replace(/ ?[/,.]-$/, ''), decimalSeparator);
    assertUnit(unit, currencyUnits);
    return formatDecimal(amount, limits);
  });
}

function parseVolume(text, { decimalSeparator }) {
  const limits = { min: 1, max: 1_000_000, scale: 0 };
  const { amount, unit } = parseNumber(text, decimalSeparator);
  if (LITRE_PATTERN.test(unit)) return formatDecimal(amount.times(1000), limits);
  assertUnit(unit, ['ml']);
  if (!unit && amount.gt(0) && amount.lt(MIN_UNITLESS_VOLUME_ML)) {
    throw new CellError(`It may be in litres. Write ${amount} L or ${amount} ml.`);
  }
  return formatDecimal(amount, limits);
}

function parseTaxRate(text, { decimalSeparator }) {
  const { amount, unit } = parseNumber(text, decimalSeparator);
  assertUnit(unit, ['%']);
  if (!unit && amount.eq(1)) throw new CellError('It is ambiguous: 1% or 100%. Write it with %.');
  if (amount.lt(0) || amount.gte(100)) throw new CellError('It must be from 0% to 99.99%.');
  const fraction = unit || amount.gt(1) ? amount.div(100) : amount;
  return formatDecimal(fraction, { min: 0, max: 1, scale: 4 });
}

/** Lists the ways in which a price may name `currency`, an ISO 4217 code. */
function listCurrencyUnits(currency) {
  const symbol = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  })
    .formatToParts(0)
    .find((part) => part.type === 'currency').value;
  return [currency, symbol, ...(currency === 'INR' ? ['Rs', 'Rs.'] : [])];
}

const CELL_TYPES = {
  text: { sqlType: 'text', parse: (text) => parseText(text) },
  code: { sqlType: 'text', parse: parseCode },
  hex: { sqlType: 'text', parse: parseHex },
  imageUrl: { sqlType: 'text', parse: parseImageUrl },
  boolean: { sqlType: 'boolean', parse: parseBoolean },
  volume: createNumberType(parseVolume),
  taxRate: createNumberType(parseTaxRate),
  packPrice: createPriceType({ min: 0, max: 9_999_999_999, scale: 2 }),
  pricePerMl: createPriceType({ min: 0, max: 999_999, scale: 4 }),
  mlPerLitre: createQuantityType({ units: ['ml'], min: 0.0001, max: 999, scale: 4 }),
  coverage: createQuantityType({ units: [], min: 0.01, max: 999, scale: 2 }),
  sortOrder: createQuantityType({ units: [], min: 0, max: 999_999, scale: 0 }),
};

module.exports = { CELL_TYPES, listCurrencyUnits };
