import { describeCloseness, findNearestShades } from './nearestShades';
import { normalizeSearchText } from './searchText';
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

function findTextMatches(shades, searchKey) {
  const exactCodeMatches = [];
  const exactNameMatches = [];
  const prefixMatches = [];
  const otherMatches = [];
  searchKeyIndex.getEntries(shades).forEach(({ code, name }, index) => {
    if (!code.includes(searchKey) && !name.includes(searchKey)) return;
    const shade = shades[index];
    if (code === searchKey) exactCodeMatches.push(shade);
    else if (name === searchKey) exactNameMatches.push(shade);
    else if (code.startsWith(searchKey) || name.startsWith(searchKey)) prefixMatches.push(shade);
    else otherMatches.push(shade);
  });
  return exactCodeMatches.concat(exactNameMatches, prefixMatches, otherMatches);
}

/**
 * Returns the shades whose code or name contains `text`, best match first. If there are none and
 * `text` is a hex colour, returns the nearest shades, each with its `closeness`. So a code such as
 * "EC-1001" finds its shade, and "#EC1001" finds reds.
 */
export function searchShades(shades, text) {
  const searchKey = normalizeSearchText(text);
  if (searchKey === '') return shades;

  const textMatches = findTextMatches(shades, searchKey);
  const hex = parseHexSearch(text);
  if (textMatches.length > 0 || !hex) return textMatches;

  return findNearestShades(shades, hex, { count: NEAREST_SHADE_COUNT }).map(
    ({ shade, difference }) => ({ ...shade, closeness: describeCloseness(difference) }),
  );
}
