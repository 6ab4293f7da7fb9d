const { clampChroma, formatHex, lerp, oklch } = require('culori');

const { createId } = require('../rows');
const { FAN_DECKS, FIXED_SHADES } = require('./fan-decks');
const { createNameGenerator } = require('./shade-names');

// The share of a tone's peak chroma at each position of a strip, from light to dark.
const CHROMA_RATIOS = [0.24, 0.48, 0.7, 0.9, 1, 0.95];
const YELLOW_HUE = 98;
const YELLOW_HUE_SPREAD = 45;
// Pigments do not reach the most saturated colours of a screen.
const MAX_GAMUT_RATIO = 0.88;
const DUPLICATE_LIGHTNESS_STEP = 0.002;

function getMaxChroma(lightness, hue) {
  return clampChroma({ mode: 'oklch', l: lightness, c: 0.4, h: hue }, 'oklch').c * MAX_GAMUT_RATIO;
}

function createStrip(hue, { lightness: [lightest, darkest], chroma, yellowOffset }) {
  const yellowness = Math.exp(-(((hue - YELLOW_HUE) / YELLOW_HUE_SPREAD) ** 2));
  const lastLightness = darkest + yellowOffset * yellowness;
  return CHROMA_RATIOS.map((chromaRatio, index) => {
    const l = lerp(lightest, lastLightness, index / (CHROMA_RATIOS.length - 1));
    const c = Math.min(chroma * chromaRatio, getMaxChroma(l, hue));
    return formatHex({ mode: 'oklch', l, c, h: hue });
  });
}

/** Pale tints of adjacent hues can round to one hex, so a repeated one is darkened until it is unique. */
function allocateHex(hex, usedHexes) {
  const color = oklch(hex);
  while (usedHexes.has(formatHex(color))) color.l -= DUPLICATE_LIGHTNESS_STEP;
  const uniqueHex = formatHex(color);
  usedHexes.add(uniqueHex);
  return uniqueHex;
}

function createDeckShades({ name, codePrefix, firstNumber, sections }, generateName, usedHexes) {
  const hexes = sections.flatMap(({ hues, tones }) =>
    hues.flatMap((hue) => tones.flatMap((tone) => createStrip(hue, tone))),
  );
  return hexes.map((hex, index) => {
    const code = `${codePrefix}-${String(firstNumber + index).padStart(3, '0')}`;
    return {
      id: getShadeId(code),
      fan_deck_id: createId('fan deck', name),
      code,
      ...(FIXED_SHADES[code] ?? { name: generateName(hex), hex: allocateHex(hex, usedHexes) }),
    };
  });
}

function getShadeId(code) {
  return createId('shade', code);
}

function createFanDeckRows() {
  return FAN_DECKS.map(({ name }, index) => ({
    id: createId('fan deck', name),
    name,
    sort_order: index + 1,
  }));
}

function createShadeRows() {
  const generateName = createNameGenerator(Object.values(FIXED_SHADES).map(({ name }) => name));
  const usedHexes = new Set(Object.values(FIXED_SHADES).map(({ hex }) => hex.toLowerCase()));
  // The first deck is the largest. Naming it last leaves the unqualified names to the others.
  return FAN_DECKS.toReversed()
    .map((deck) => createDeckShades(deck, generateName, usedHexes))
    .toReversed()
    .flat();
}

module.exports = { createFanDeckRows, createShadeRows, getShadeId };
