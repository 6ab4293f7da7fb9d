const IGNORED_CHARACTERS = /[\s\u0300-\u036f\u2010-\u2015-]/g;

/** Removes case, accents, spaces and hyphens, so "co 214" equals "CO-214". */
export function normalizeSearchText(text) {
  return text.normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTERS, '');
}

export function splitSearchTerms(text) {
  return text
    .split(/[\s,]+/)
    .map(normalizeSearchText)
    .filter(Boolean);
}

/** Keeps the items whose `getFields(item)` contain every term of `searchText`, in any order. */
export function filterBySearchTerms(items, searchText, getFields) {
  const terms = splitSearchTerms(searchText);
  if (terms.length === 0) return items;
  return items.filter((item) => {
    const searchKey = normalizeSearchText(getFields(item).join(','));
    return terms.every((term) => searchKey.includes(term));
  });
}
