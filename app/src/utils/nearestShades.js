import { differenceCiede2000 } from 'culori/fn';
import { convertHexToLab, convertToLab } from './colorSpaces';
import { createShadeIndex } from './shadeIndex';

const measureDifference = differenceCiede2000();

// The extremes of CIEDE2000's weights, in the notation of Sharma, Wu and Dalal (2005).
// S_L is at most 1.75 for lightness from 0 to 100.
const MAX_LIGHTNESS_WEIGHT = 1.75;
// S_H <= S_C = 1 + 0.045 * mean C', and C' is at most 1.5 times the chroma.
const MAX_WEIGHT_PER_CHROMA = 0.045 * 1.5;
// |R_T| <= 2 * sin(60°), so the rotation term leaves this fraction of the chroma and hue terms.
const MIN_ROTATION_FACTOR = 1 - Math.sin(Math.PI / 3);

// Neighbouring shades are alike, so a strided scan finds close matches, and tight bounds, sooner.
const SCAN_STRIDE = 101;

const CLOSENESS_LEVELS = [
  { maxDifference: 0, title: 'Exact match' },
  { maxDifference: 2, title: 'Very close' },
  { maxDifference: 5, title: 'Close' },
  { maxDifference: 10, title: 'Similar' },
  { maxDifference: Infinity, title: 'Not close' },
];

function createLabEntry(lab) {
  return { lab, chroma: Math.hypot(lab.a, lab.b) };
}

export const labIndex = createShadeIndex((shade) => createLabEntry(convertHexToLab(shade.hex)));

/** A lower bound of the CIEDE2000 difference that needs no trigonometry. */
function calculateLowerBound(first, second) {
  const chromaWeight = 1 + (MAX_WEIGHT_PER_CHROMA * (first.chroma + second.chroma)) / 2;
  const deltaL = (first.lab.l - second.lab.l) / MAX_LIGHTNESS_WEIGHT;
  const deltaA = (first.lab.a - second.lab.a) / chromaWeight;
  const deltaB = (first.lab.b - second.lab.b) / chromaWeight;
  return Math.sqrt(deltaL * deltaL + MIN_ROTATION_FACTOR * (deltaA * deltaA + deltaB * deltaB));
}

function compareMatches(first, second) {
  return first.difference - second.difference || first.index - second.index;
}

/**
 * Returns `{ shade, difference }` for the `count` eligible shades nearest to `color` (a hex or a
 * culori colour) by CIEDE2000, nearest first. Ties keep the order of `shades`.
 */
export function findNearestShades(shades, color, { count, isEligible = () => true }) {
  const target = createLabEntry(convertToLab(color));
  const entries = labIndex.getEntries(shades);
  let matches = [];
  let maxDifference = Infinity;

  for (let startIndex = 0; startIndex < SCAN_STRIDE; startIndex += 1) {
    for (let index = startIndex; index < entries.length; index += SCAN_STRIDE) {
      // Two lower bounds, the cheaper one first, reject nearly every shade.
      const entry = entries[index];
      if (Math.abs(target.lab.l - entry.lab.l) > maxDifference * MAX_LIGHTNESS_WEIGHT) continue;
      if (calculateLowerBound(target, entry) > maxDifference || !isEligible(shades[index]))
        continue;

      const difference = measureDifference(target.lab, entry.lab);
      if (difference > maxDifference) continue;
      matches = [...matches, { index, difference }].sort(compareMatches).slice(0, count);
      if (matches.length === count) maxDifference = matches[count - 1].difference;
    }
  }
  return matches.map(({ index, difference }) => ({ shade: shades[index], difference }));
}

/** The user's wording of a CIEDE2000 difference. */
export function describeCloseness(difference) {
  return CLOSENESS_LEVELS.find(({ maxDifference }) => difference <= maxDifference).title;
}
