const IGNORED_CHARACTERS = /[\s\u0300-\u036f\u2010-\u2015-]/g;

/** Removes case, accents, spaces and hyphens, so "co 214" equals "CO-214". */
export function normalizeSearchText(text) {
  return text.normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTERS, '');
}
