// These recipes are plausible for a shade's hue and depth. They are not for tinting real paint.
const { oklch } = require('culori');

// The OKLCH hue that each colorant gives a white base. Both lists span 0 to 360 degrees.
const COOL_COLORANTS = [
  { code: 'PG', hue: 180 },
  { code: 'PB', hue: 245 },
  { code: 'DV', hue: 300 },
  { code: 'QM', hue: 360 },
];
const BRIGHT_COLORANTS = [
  { code: 'QM', hue: 0 },
  { code: 'BR', hue: 25 },
  { code: 'OR', hue: 52 },
  { code: 'AY', hue: 100 },
  ...COOL_COLORANTS,
];
const MUTED_COLORANTS = [
  { code: 'QM', hue: 0 },
  { code: 'RO', hue: 30 },
  { code: 'YO', hue: 92 },
  ...COOL_COLORANTS,
];

const MIN_BRIGHT_CHROMA = 0.115;
const MAX_GREYED_CHROMA = 0.14;
const MIN_COLORANT_SHARE = 0.05;

/** Divides the colour's strength between the two colorants on either side of its hue. */
function calculateHueAmounts({ l: lightness, c: chroma, h: hue = 0 }) {
  const colorants = chroma >= MIN_BRIGHT_CHROMA ? BRIGHT_COLORANTS : MUTED_COLORANTS;
  const upperIndex = colorants.findIndex((colorant) => colorant.hue > hue);
  const [lower, upper] = colorants.slice(upperIndex - 1);
  const upperShare = (hue - lower.hue) / (upper.hue - lower.hue);
  const totalMl = 800 * chroma * (1 - lightness) ** 0.6;
  return [
    [lower.code, 1 - upperShare],
    [upper.code, upperShare],
  ]
    .filter(([, share]) => share >= MIN_COLORANT_SHARE)
    .map(([code, share]) => [code, totalMl * share]);
}

/** Umber greys a light warm colour and black any other. White makes a saturated colour opaque. */
function calculateNeutralAmount({ l: lightness, c: chroma, h: hue }) {
  if (chroma >= MAX_GREYED_CHROMA) return ['TW', 12 * lightness];
  const code = lightness > 0.6 && hue < 110 ? 'RU' : 'CB';
  return [code, 130 * (1 - lightness) ** 2.5 * (1 - 6 * chroma)];
}

/** Returns the millilitres per litre for `hex`, by colorant code. */
function calculateRecipe(hex) {
  const color = oklch(hex);
  return Object.fromEntries([...calculateHueAmounts(color), calculateNeutralAmount(color)]);
}

module.exports = { calculateRecipe };
