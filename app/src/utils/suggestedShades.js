import { findNearestShades } from './nearestShades';

// Popular wall colours in contrasting order, then an off-white and a white for trim and ceilings.
const SUGGESTED_HEXES = [
  '#A9C7BF',
  '#C47A5A',
  '#E9DFCB',
  '#34486B',
  '#DDA93F',
  '#93B0C5',
  '#DDB5AE',
  '#7C8B62',
  '#F5F1E6',
  '#FBFAF6',
];

/** Returns a varied set of catalogue shades that have a formula. */
export function suggestShades(shades) {
  const options = { count: 1, isEligible: (shade) => shade.hasFormula };
  const matches = SUGGESTED_HEXES.flatMap((hex) => findNearestShades(shades, hex, options));
  return [...new Set(matches.map((match) => match.shade))];
}
