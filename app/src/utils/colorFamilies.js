import { convertHexToOklch } from './colorSpaces';
import { createShadeIndex } from './shadeIndex';

const COLOR_FAMILIES = [
  { value: 'red', title: 'Reds', dotHex: '#B8453E' },
  { value: 'pink', title: 'Pinks', dotHex: '#E8A9B8' },
  { value: 'orange', title: 'Oranges', dotHex: '#E08E4F' },
  { value: 'yellow', title: 'Yellows', dotHex: '#E8C64F' },
  { value: 'green', title: 'Greens', dotHex: '#7BA585' },
  { value: 'blue', title: 'Blues', dotHex: '#6C96BE' },
  { value: 'purple', title: 'Purples', dotHex: '#9678B6' },
  { value: 'brown', title: 'Browns', dotHex: '#85603F' },
  { value: 'neutral', title: 'Neutrals', dotHex: '#C6C3B9' },
  { value: 'white', title: 'Whites', dotHex: '#FBFAF6' },
];

function getWarmFamily({ l: lightness, c: chroma, h: hue }) {
  const isOlive = hue >= 100 && lightness < 0.72;
  if (isOlive) return 'green';
  if (lightness < 0.55 || (lightness < 0.72 && chroma < 0.09)) return 'brown';
  return hue < 75 ? 'orange' : 'yellow';
}

function getColorFamily(hex) {
  const color = convertHexToOklch(hex);
  const { l: lightness, c: chroma, h: hue } = color;
  const isWarm = hue >= 40 && hue < 112;
  // A weak warm tint reads as beige or cream, while an equally weak cool tint still reads as a hue.
  if (chroma < (isWarm ? 0.035 : 0.016)) return lightness >= 0.92 ? 'white' : 'neutral';
  if (isWarm) return getWarmFamily(color);
  if (hue >= 112 && hue < 200) return 'green';
  if (hue >= 200 && hue < 282) return 'blue';
  if (hue >= 282 && hue < 340) return 'purple';
  if (lightness >= 0.68) return 'pink';
  return hue >= 340 && hue < 352 ? 'purple' : 'red';
}

export const colorFamilyIndex = createShadeIndex((shade) => getColorFamily(shade.hex));

/** Returns `{ value, title, dotHex }` for each family that has a shade in `shades`. */
export function listColorFamilies(shades) {
  const presentFamilies = new Set(colorFamilyIndex.getEntries(shades));
  return COLOR_FAMILIES.filter(({ value }) => presentFamilies.has(value));
}

/** A null `family` keeps every shade. */
export function filterByColorFamily(shades, family) {
  if (family === null) return shades;
  const families = colorFamilyIndex.getEntries(shades);
  return shades.filter((shade, index) => families[index] === family);
}
