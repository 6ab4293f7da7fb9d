import { describeCloseness, findNearestShades } from './nearestShades';
import { normalizeSearchText, splitSearchTerms } from './searchText';
import { createShadeIndex } from './shadeIndex';

const NEAREST_SHADE_COUNT = 12;
// Three digits need the "#", because "214" is part of a code far more often than a colour.
const HEX_PATTERN = /^(#?[0-9a-f]{6}|#[0-9a-f]{3})$/;

export const searchKeyIndex = createShadeIndex((shade) => ({
  code: normalizeSearchText(shade.code),
  name: normalizeSearchText(shade.name),
}));

/** Returns `text` as an upper-case hex colour with its "#", or null if it is not one. */
export function parseHexSearch(text) {
  const searchKey = normalizeSearchText(text);
  return HEX_PATTERN.test(searchKey) ? `#${searchKey.replace('#', '').toUpperCase()}` : null;
}

// An index loop, because this runs for every shade on every keystroke, without a JIT.
function hasEveryTerm(code, name, terms) {
  for (let index = 0; index < terms.length; index += 1) {
    if (!code.includes(terms[index]) && !name.includes(terms[index])) return false;
  }
  return true;
}

function findTextMatches(shades, terms) {
  const searchKey = terms.join('');
  const exactCodeMatches = [];
  const exactNameMatches = [];
  const prefixMatches = [];
  const infixMatches = [];
  const termMatches = [];
  searchKeyIndex.getEntries(shades).forEach(({ code, name }, index) => {
    if (!hasEveryTerm(code, name, terms)) return;
    const shade = shades[index];
    if (code === searchKey) exactCodeMatches.push(shade);
    else if (name === searchKey) exactNameMatches.push(shade);
    else if (code.startsWith(searchKey) || name.startsWith(searchKey)) prefixMatches.push(shade);
    else if (code.includes(searchKey) || name.includes(searchKey)) infixMatches.push(shade);
    else termMatches.push(shade);
  });
  const phraseMatches = exactCodeMatches.concat(exactNameMatches, prefixMatches, infixMatches);
  return phraseMatches.length > 0 ? phraseMatches : termMatches;
}

/**
 * Returns the shades whose code or name contains `text`, best match first, or else those that
 * contain each of its terms. If there are none and `text` is a hex colour, returns the nearest shades,
 * each with its `closeness`. So a code such as "EC-1001" finds its shade, and "#EC1001" finds reds.
 */
export function searchShades(shades, text) {
  const terms = splitSearchTerms(text);
  if (terms.length === 0) return shades;

  const textMatches = findTextMatches(shades, terms);
  const hex = parseHexSearch(text);
  if (textMatches.length > 0 || !hex) return textMatches;

  return findNearestShades(shades, hex, { count: NEAREST_SHADE_COUNT }).map(
    ({ shade, difference }) => ({ ...shade, closeness: describeCloseness(difference) }),
  );
}
