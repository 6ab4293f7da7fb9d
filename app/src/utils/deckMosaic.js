import { formatHex } from 'culori/fn';
import { convertHexToOklch } from './colorSpaces';

const COLUMN_COUNT = 9;
const ROW_COUNT = 3;
const MAX_GREY_CHROMA = 0.005;
const MIN_HUE_GAP_DEGREES = 150;

function sortAscending(numbers) {
  return [...numbers].sort((first, second) => first - second);
}

function getMedian(numbers) {
  return sortAscending(numbers)[Math.floor(numbers.length / 2)];
}

/** Returns `groupCount` consecutive groups. With fewer items than groups, items repeat. */
function splitIntoGroups(items, groupCount) {
  return Array.from({ length: groupCount }, (_, index) =>
    items.slice(
      Math.floor((index * items.length) / groupCount),
      Math.ceil(((index + 1) * items.length) / groupCount),
    ),
  );
}

/** Starts after a wide gap in the hue circle, so that a range across 0° stays in one piece. */
function sortHues(colors) {
  const chromaticColors = colors.filter(({ c }) => c > MAX_GREY_CHROMA);
  const hues = sortAscending(
    (chromaticColors.length > 0 ? chromaticColors : colors).map(({ h }) => h),
  );
  const startIndex = hues.findIndex((hue, index) => hue - hues[index - 1] > MIN_HUE_GAP_DEGREES);
  return startIndex === -1 ? hues : [...hues.slice(startIndex), ...hues.slice(0, startIndex)];
}

/**
 * Returns a deck's cover as 3 rows of 9 hexes, or no rows without `previewHexes`. Columns follow
 * the sample's hues, and each row has the median lightness and chroma of a third of the sample,
 * light to dark. The sample itself varies too much in chroma to form a regular grid.
 */
export function buildDeckMosaic(previewHexes) {
  if (previewHexes.length === 0) return [];
  const colors = previewHexes.map(convertHexToOklch).sort((first, second) => second.l - first.l);
  const columnHues = splitIntoGroups(sortHues(colors), COLUMN_COUNT).map(getMedian);

  return splitIntoGroups(colors, ROW_COUNT).map((rowColors) => {
    const l = getMedian(rowColors.map((color) => color.l));
    const c = getMedian(rowColors.map((color) => color.c));
    return columnHues.map((h) => formatHex({ mode: 'oklch', l, c, h }));
  });
}
