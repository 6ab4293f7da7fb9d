import { modeLab65, modeOklch, modeRgb, parseHex, useMode as registerMode } from 'culori/fn';

registerMode(modeRgb);

export const convertToLab = registerMode(modeLab65);
const convertToOklch = registerMode(modeOklch);

/** Returns CIELAB under D65, the space in which culori measures CIEDE2000. */
export function convertHexToLab(hex) {
  return convertToLab(parseHex(hex));
}

/** Returns OKLCH: lightness `l` from 0 to 1, chroma `c`, and hue `h` in degrees (0 for a grey). */
export function convertHexToOklch(hex) {
  const color = convertToOklch(parseHex(hex));
  color.h ??= 0;
  return color;
}
