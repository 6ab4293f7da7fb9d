const Big = require('big.js');
const { CellError } = require('./errors');

const SCIENTIFIC_PATTERN = /^\d([.,]\d+)?E[+-]\d+$/i;
const UNIT_PATTERN = /^(Rs\.|[^\d.,+-]*) ?([+-]?[\d.,'’ ]*\d) ?(\D*)$/i;

// Digits are grouped in threes (1,234,567) or in the Indian way (12,34,567).
function buildNumberPattern(groupCharacter, decimalCharacter) {
  const group = `[${groupCharacter} '’]`;
  const integer = `\\d*|[1-9]\\d{0,2}(?:${group}\\d{3})+|[1-9]\\d?(?:${group}\\d{2})+${group}\\d{3}`;
  return new RegExp(`^(?:\\+|(-))?(${integer})(?:[${decimalCharacter}](\\d+))?$`);
}

const NUMBER_PATTERNS = {
  point: buildNumberPattern(',', '.'),
  comma: buildNumberPattern('.', ','),
};
const DECIMAL_SEPARATORS = Object.keys(NUMBER_PATTERNS);

/** Splits "₹ 1,250.00" or "18%" into `digits` and `unit`. `digits` is undefined without a number. */
function splitUnit(text) {
  const [, prefix = '', digits, suffix = ''] = UNIT_PATTERN.exec(text) ?? [];
  return { digits, unit: (prefix.trim() + suffix).toLowerCase() };
}

/** Lists the decimal separators under which `text` is a number: both for "12" and for "1,250". */
function listValidSeparators(text) {
  const { digits } = splitUnit(text);
  return DECIMAL_SEPARATORS.filter(
    (separator) => digits && NUMBER_PATTERNS[separator].test(digits),
  );
}

function convertDigits(digits, separator) {
  const [, sign = '', integer, fraction = '0'] = NUMBER_PATTERNS[separator].exec(digits);
  return new Big(`${sign}0${integer.replace(/\D/g, '')}.${fraction}`);
}

function assertNotScientific(text) {
  if (SCIENTIFIC_PATTERN.test(text)) {
    throw new CellError(
      'It is in scientific notation, which drops digits. Format the column as Text and type it again.',
    );
  }
}

/** Returns `{ amount, unit }`. `decimalSeparator`, if known, decides between two readings. */
function parseNumber(text, decimalSeparator) {
  assertNotScientific(text);
  const { digits, unit } = splitUnit(text);
  const [amount, alternative] = listValidSeparators(text).map((separator) =>
    convertDigits(digits, separator),
  );
  if (!amount) throw new CellError('It is not a number.');
  if (!alternative || alternative.eq(amount)) return { amount, unit };
  if (decimalSeparator) return { amount: convertDigits(digits, decimalSeparator), unit };
  throw new CellError(
    `It is ambiguous. Add --decimal point if it is ${amount}, or --decimal comma if it is ${alternative}.`,
  );
}

module.exports = { DECIMAL_SEPARATORS, listValidSeparators, assertNotScientific, parseNumber };
