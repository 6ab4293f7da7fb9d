// Zero-width joiners stay, because Indian scripts need them.
const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
// Exports protect leading zeros as ="0042" or '0042, and a space before a quote defeats unquoting.
const TEXT_WRAPPER_PATTERN = /^=?"([^"]*)"$|^'(\d+)$/;
const NO_VALUE_PATTERN = /^([-–—]|n\/a|null)$/i;

/** Returns the text that a person sees in the cell, with single spaces; '' if it has no value. */
function cleanCell(cell = '') {
  const text = cell
    .normalize()
    .replace(INVISIBLE_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(TEXT_WRAPPER_PATTERN, '$1$2');
  return NO_VALUE_PATTERN.test(text) ? '' : text;
}

function foldSpelling(name) {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/\p{Pd}/gu, '-')
    .replace(/\.$/, '');
}

/**
 * Returns a function that maps a typed name to its stored spelling, or else to its first spelling
 * in the file. An exact match wins, since two stored names may differ in letter case alone.
 */
function createSpellingResolver(storedNames) {
  const exactNames = new Set(storedNames);
  const spellings = new Map(storedNames.map((name) => [foldSpelling(cleanCell(name)), name]));
  return function resolveSpelling(name) {
    if (exactNames.has(name)) return name;
    const foldedName = foldSpelling(name);
    if (!spellings.has(foldedName)) spellings.set(foldedName, name);
    return spellings.get(foldedName);
  };
}

module.exports = { cleanCell, createSpellingResolver };
