import { convertHexToLab } from './colorSpaces';
import { findNearestShades } from './nearestShades';

const SIMILAR_SHADE_COUNT = 6;

// Lightness and chroma are in CIELAB units.
const MIN_PALE_WALL_LIGHTNESS = 84;
const LIGHT_TRIM_TONE = { lightness: 93, maxChroma: 5 };
const DEEP_TRIM_TONE = { lightness: 62, maxChroma: 22 };
const CEILING_TONE = { lightness: 98, maxChroma: 2 };

/** Returns `{ shade, difference }` matches. For a shade without a formula, each match has one. */
export function findSimilarShades(shades, shade) {
  return findNearestShades(shades, shade.hex, {
    count: SIMILAR_SHADE_COUNT,
    isEligible: ({ id, hasFormula }) => id !== shade.id && (shade.hasFormula || hasFormula),
  });
}

/** Returns the colour with the hue of `lab` at the tone's lightness. */
function applyTone({ a, b }, { lightness, maxChroma }) {
  const chromaScale = Math.min(1, maxChroma / Math.hypot(a, b));
  return { mode: 'lab65', l: lightness, a: a * chromaScale, b: b * chromaScale };
}

/**
 * Returns `{ walls, trim, ceiling }` in the hue of `walls`: a trim that contrasts in lightness and
 * a near-white ceiling, both with a formula. Returns null if `shades` lacks two such shades.
 */
export function buildCoordinatedScheme(shades, walls) {
  const wallsLab = convertHexToLab(walls.hex);

  function findShadeInTone(tone, excludedIds) {
    const [match] = findNearestShades(shades, applyTone(wallsLab, tone), {
      count: 1,
      isEligible: ({ id, hasFormula }) => hasFormula && !excludedIds.includes(id),
    });
    return match?.shade;
  }

  const trimTone = wallsLab.l >= MIN_PALE_WALL_LIGHTNESS ? DEEP_TRIM_TONE : LIGHT_TRIM_TONE;
  const ceiling = findShadeInTone(CEILING_TONE, [walls.id]);
  const trim = findShadeInTone(trimTone, [walls.id, ceiling?.id]);
  return trim ? { walls, trim, ceiling } : null;
}
