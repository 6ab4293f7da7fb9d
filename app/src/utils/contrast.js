import { modeLrgb, modeRgb, useMode as registerMode, wcagContrast } from 'culori/fn';
import { colors } from '../constants/theme';

registerMode(modeRgb);
registerMode(modeLrgb);

/** Returns the name of the theme colour, black or white, that contrasts more with `hex`. */
export function getContrastingColor(hex) {
  const isLight = wcagContrast(hex, colors.black) >= wcagContrast(hex, colors.textInverse);
  return isLight ? 'black' : 'textInverse';
}
